rules_version = '2';

// Whatever no rule allows is denied: every delete, every entitlement write, and all access to
// purchases, signInCodes and rateLimits. The ranges repeat constants/limits.js and
// constants/training.js; test/emulator/recordRules.test.js fails when they differ.
service cloud.firestore {
  match /databases/{database}/documents {
    match /entitlements/{uid} {
      allow get: if isOwner(uid) && isSessionCurrent(resource == null ? {} : resource.data);
    }

    match /users/{uid} {
      match /exercises/{id} {
        allow read: if canSync(uid);
        allow create, update: if canWrite(uid, id) && isExercise(request.resource.data);
      }
      match /workouts/{id} {
        allow read: if canSync(uid);
        allow create, update: if canWrite(uid, id) && isWorkout(request.resource.data);
      }
      match /sets/{id} {
        allow read: if canSync(uid);
        allow create, update: if canWrite(uid, id) && isSet(request.resource.data)
          && keepsFields(['workoutId']);
      }
      match /voiceLogs/{id} {
        allow read: if canSync(uid);
        allow create, update: if canWrite(uid, id) && isVoiceLog(request.resource.data)
          && keepsFields(['workoutId', 'createdAt']);
      }
      match /routines/{id} {
        allow read: if canSync(uid);
        allow create, update: if canWrite(uid, id) && isRoutine(request.resource.data);
      }
    }

    // Access

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // Firestore accepts a revoked ID token until it expires, so the rules compare the times.
    function isSessionCurrent(entitlement) {
      return request.auth.token.auth_time >= entitlement.get('validAfterSeconds', 0);
    }

    function grantsSync(entitlement) {
      return entitlement.premium == true
        && entitlement.expiresAt > request.time
        && isSessionCurrent(entitlement);
    }

    function canSync(uid) {
      return isOwner(uid)
        && grantsSync(get(/databases/$(database)/documents/entitlements/$(uid)).data);
    }

    function canWrite(uid, id) {
      let record = request.resource.data;
      return canSync(uid)
        && isId(id)
        && record.id == id
        && record.deleted is bool
        && record.syncedAt == request.time
        && isTime(record.updatedAt) && record.updatedAt >= 0
        && (resource == null || canReplace(record, resource.data));
    }

    // A tie is allowed, so that a push can be retried, but it cannot restore a deleted record.
    function canReplace(record, stored) {
      return record.updatedAt > stored.updatedAt
        || (record.updatedAt == stored.updatedAt && (record.deleted || !stored.deleted));
    }

    // These fields choose a record's storage key on a device, which would otherwise hold it twice.
    function keepsFields(fields) {
      return resource == null
        || !request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    // Records. Reading an absent field denies the request, so every checked field is required.

    function isExercise(exercise) {
      return hasOnlyFields(exercise, ['name', 'muscleGroup', 'equipment', 'aliases', 'isCustom'])
        && isName(exercise.name)
        && exercise.muscleGroup in ['chest', 'back', 'shoulders', 'biceps', 'triceps', 'quads',
          'hamstrings', 'glutes', 'core', 'calves']
        && exercise.equipment in ['barbell', 'dumbbell']
        && isList(exercise.aliases, 30)
        && isText(exercise.aliases.join(''), 30 * 80)
        && exercise.isCustom is bool;
    }

    function isWorkout(workout) {
      return hasOnlyFields(workout, ['startedAt', 'localStartTime', 'endedAt', 'status',
          'routineId', 'note'])
        && isTime(workout.startedAt)
        && workout.localStartTime.matches('[0-9]{4}-[0-9]{2}-[0-9]{2} [0-9]{2}:[0-9]{2}')
        && (workout.endedAt == null || isTime(workout.endedAt))
        && workout.status in ['active', 'finished']
        && (workout.routineId == null || isId(workout.routineId))
        && (workout.note == null || isText(workout.note, 2000));
    }

    function isSet(entry) {
      return hasOnlyFields(entry, ['workoutId', 'exerciseId', 'order', 'reps', 'weight', 'unit',
          'isWarmup', 'source', 'voiceLogId', 'createdAt'])
        && isId(entry.workoutId)
        && isId(entry.exerciseId)
        && entry.order is int && entry.order >= 0
        && isCount(entry.reps, 100)
        && entry.unit in ['lb', 'kg']
        && entry.weight is number && entry.weight >= 0
        && entry.weight <= (entry.unit == 'lb' ? 1500 : 700)
        && entry.isWarmup is bool
        && entry.source in ['voice', 'manual', 'import']
        && (entry.voiceLogId == null || isId(entry.voiceLogId))
        && isTime(entry.createdAt);
    }

    function isVoiceLog(voiceLog) {
      return hasOnlyFields(voiceLog, ['workoutId', 'transcript', 'parsed', 'status', 'createdAt'])
        && (voiceLog.workoutId == null || isId(voiceLog.workoutId))
        && isText(voiceLog.transcript, 500)
        && (voiceLog.parsed == null || isParseResult(voiceLog.parsed))
        && voiceLog.status in ['parsed', 'confirmed', 'discarded', 'failed']
        && isTime(voiceLog.createdAt);
    }

    // The values inside are what the parser heard, which may be missing or out of range.
    function isParseResult(parsed) {
      return (parsed.keys() == ['entries'] && parsed.entries is list)
        || (parsed.keys() == ['changes'] && parsed.changes is map);
    }

    // Rules have no loops, and checking 40 items one by one would approach their limit of 1,000
    // expressions, so only the first item is checked.
    function isRoutine(routine) {
      return hasOnlyFields(routine, ['name', 'items'])
        && isName(routine.name)
        && isList(routine.items, 40)
        && (routine.items == [] || isRoutineItem(routine.items[0]));
    }

    function isRoutineItem(item) {
      return item.keys().hasOnly(['exerciseId', 'targetSets', 'targetReps'])
        && isId(item.exerciseId)
        && isCount(item.targetSets, 20)
        && isCount(item.targetReps, 100);
    }

    // Values

    function hasOnlyFields(record, fields) {
      return record.keys().hasOnly(fields.concat(['id', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 80) && value != '';
    }

    // An id becomes part of a storage key, in which '/' and '+' have a meaning.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,128}');
    }

    // Epoch milliseconds in the years 1653 to 2286, all of which a device can format.
    function isTime(value) {
      return value is int && math.abs(value) < 10000000000000;
    }

    function isCount(value, max) {
      return value is int && value >= 1 && value <= max;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }
  }
}
