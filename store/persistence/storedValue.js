import { CodedError } from '../../utils/CodedError';
import { MIGRATIONS } from './migrations';

// On iOS, AsyncStorage keeps values of up to 1,024 characters in one shared manifest, and deletes a
// value's own file before moving it there. Padding keeps every write one atomic file replacement.
const MIN_VALUE_LENGTH = 1025;

export function encodeValue(data, migrations = MIGRATIONS) {
  return JSON.stringify({ version: migrations.length + 1, data }).padEnd(MIN_VALUE_LENGTH);
}

/** Returns the data in the current format. Throws `newerFormat` for a value from a newer app. */
export function decodeValue(text, documentId, migrations = MIGRATIONS) {
  const { version, data } = JSON.parse(text);
  if (!Number.isInteger(version) || version < 1 || data === undefined) {
    throw new Error(`The value of ${documentId} has no format version or no data.`);
  }
  if (version > migrations.length + 1) {
    throw new CodedError(
      'newerFormat',
      `The value of ${documentId} has format version ${version}.`,
    );
  }
  return migrations
    .slice(version - 1)
    .reduce((migratedData, migrate) => migrate(migratedData, documentId), data);
}
