import { v4 as createUuid } from 'uuid';

import { createUniqueName, findInvalidDraftFields } from '../../domain/routines/routineDraft';
import { CodedError } from '../../utils/CodedError';
import { selectInitialDraft, selectRoutines } from './routineSelectors';

export function createRoutineSlice({ store, database }) {
  function getStoredRoutine(routineId) {
    const routine = database.getRecord('routines', { id: routineId });
    if (!routine) throw new CodedError('notFound', `Routine ${routineId} does not exist.`);
    return routine;
  }

  /** Creates a routine, or replaces the one with `id`, and resolves to its id. */
  async function saveRoutine({ id = createUuid(), name, items }) {
    const invalidFields = findInvalidDraftFields({ name, items });
    if (invalidFields.length > 0) {
      throw new CodedError(
        'invalidRoutine',
        `The routine has invalid ${invalidFields.join(', ')}.`,
      );
    }
    await database.saveRecords(() => ({
      routines: [{ id, name: name.trim(), items, deleted: false }],
    }));
    return id;
  }

  async function duplicateRoutine(routineId) {
    const { name, items } = getStoredRoutine(routineId);
    return saveRoutine({ name: createUniqueName(name, selectRoutines(store.getState())), items });
  }

  function markRoutine(routineId, deleted) {
    return database.saveRecords(() => ({
      routines: [{ ...getStoredRoutine(routineId), deleted }],
    }));
  }

  return {
    actions: {
      saveRoutine,
      duplicateRoutine,
      deleteRoutine: (routineId) => markRoutine(routineId, true),
      restoreRoutine: (routineId) => markRoutine(routineId, false),
      // An action, because the editor reads it once and must not follow later changes.
      createRoutineDraft: (source) => selectInitialDraft(store.getState(), source),
    },
  };
}
