import { ImportError } from './ImportError';

export const MAX_FILE_SIZE_MB = 20;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

/** A workout is one storage value, limited to 2 MB on Android. 1,000 sets take under 0.5 MB. */
export const MAX_SETS_PER_WORKOUT = 1000;

/** The ids that undo needs are also one storage value. 20,000 ids take 0.8 MB. */
export const MAX_WORKOUTS_PER_FILE = 20_000;

/** Names are resolved in one step, without yielding. A ten-year log has a few hundred. */
export const MAX_EXERCISES_PER_FILE = 2000;

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_SIZE_BYTES) {
    const message = `The file has ${byteCount} bytes; the limit is ${MAX_FILE_SIZE_MB} MB`;
    throw new ImportError('fileTooLarge', message);
  }
}

export function assertRecordCount(count, limit, recordName) {
  if (count > limit) {
    const message = `The file has more than ${limit} ${recordName}`;
    throw new ImportError('tooManyRecords', message, { limit, recordName });
  }
}
