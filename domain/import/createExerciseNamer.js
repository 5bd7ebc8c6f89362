import { MAX_NAME_LENGTH } from '../../constants/limits';
import { groupBy } from '../../utils/collections';
import { capitalize } from '../../utils/formatText';
import { findUntrackedKind } from '../exercise/findUntrackedKind';
import { listMatchable } from './matchExercises';
import { toIndexKey, toSourceKey } from './nameKeys';
import { truncateText } from './truncateText';

const MAX_COUNTER_LENGTH = ' 2000'.length;

/**
 * Returns a function that gives each new exercise a unique name. It drops the equipment suffix only
 * where the short name can mean nothing else, among `exercises` or the file's `sources`.
 */
export function createExerciseNamer(sources, exercises) {
  const takenNames = new Set(
    exercises.filter(({ deleted }) => !deleted).map(({ name }) => toSourceKey(name)),
  );
  const indexKeys = new Set(
    listMatchable(exercises).flatMap(({ name, aliases }) => [name, ...aliases].map(toIndexKey)),
  );
  const sourcesByKey = groupBy(sources, ({ baseName }) => toIndexKey(baseName));

  function isAmbiguous(baseName) {
    const key = toIndexKey(baseName);
    return indexKeys.has(key) || sourcesByKey.get(key).length > 1 || findUntrackedKind(baseName);
  }

  return ({ name, baseName, statedEquipment }) => {
    const needsPrefix = baseName !== name && isAmbiguous(baseName);
    const fullName = needsPrefix ? `${capitalize(statedEquipment)} ${baseName}` : baseName;
    let uniqueName = truncateText(fullName, MAX_NAME_LENGTH);
    for (let counter = 2; takenNames.has(toSourceKey(uniqueName)); counter += 1) {
      uniqueName = `${truncateText(fullName, MAX_NAME_LENGTH - MAX_COUNTER_LENGTH)} ${counter}`;
    }
    takenNames.add(toSourceKey(uniqueName));
    return uniqueName;
  };
}
