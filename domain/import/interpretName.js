import { EQUIPMENT_TYPES } from '../../constants/training';
import { findUntrackedKind } from '../exercise/findUntrackedKind';
import { normalizeName, splitWords } from '../exercise/normalizeName';
import { EQUIPMENT_TRANSLATIONS, MOVEMENT_TRANSLATIONS } from './nameTranslations';
import { toLookupKey } from './toLookupKey';

const SUFFIX = /^(.+?)\s*[(（]([^()（）]+)[)）]$/;
const SPECIALTY_BAR = /\b((trap|hex|t|safety|swiss|low|high) bar|ez|sz|landmine|ssb)\b/;

function createTranslationMap(translations) {
  return new Map(
    Object.entries(translations).flatMap(([english, names]) =>
      names.split(', ').map((name) => [toLookupKey(name), english]),
    ),
  );
}

const EQUIPMENT_BY_NAME = createTranslationMap(EQUIPMENT_TRANSLATIONS);
const MOVEMENTS_BY_NAME = createTranslationMap(MOVEMENT_TRANSLATIONS);

function findKind(englishName, wordKinds, suffixEquipment) {
  const kind =
    wordKinds.find((wordKind) => !EQUIPMENT_TYPES.includes(wordKind)) ??
    findUntrackedKind(englishName);
  // A band or a plate added to a barbell lift leaves it one; a Smith machine or a cable does not.
  return suffixEquipment && kind !== 'machine' && kind !== 'cable' ? null : kind;
}

/**
 * Reads an exercise name from another app. Returns `baseName` (without the equipment suffix),
 * `englishName` (for the name index), and `equipment` and `untrackedKind`, each null if unknown.
 */
export function interpretName(sourceName) {
  const [, textBeforeSuffix, suffix = ''] = SUFFIX.exec(sourceName) ?? [];
  const suffixKind = EQUIPMENT_BY_NAME.get(toLookupKey(suffix));
  const suffixEquipment = EQUIPMENT_TYPES.find((type) => type === suffixKind);
  const baseName = suffixEquipment ? textBeforeSuffix : sourceName;
  const wordKinds = [
    suffixKind,
    ...splitWords(baseName).map((word) => EQUIPMENT_BY_NAME.get(word)),
  ].filter(Boolean);
  // Outside the suffix, a word for "bar" can be a pull-up bar or a cable handle, so it says nothing.
  const statedEquipment = suffixEquipment ?? wordKinds.find((kind) => kind === 'dumbbell');

  // Without equipment, "rowing" is the cardio machine and not the French for a row.
  const canTranslate = statedEquipment || toLookupKey(baseName) !== 'rowing';
  const movement = (canTranslate && MOVEMENTS_BY_NAME.get(toLookupKey(baseName))) || baseName;
  const englishName = statedEquipment ? `${movement} ${statedEquipment}` : movement;

  const words = normalizeName(englishName);
  const equipment =
    statedEquipment ??
    words.find((word) => EQUIPMENT_TYPES.includes(word)) ??
    (SPECIALTY_BAR.test(words.join(' ')) ? 'barbell' : null);
  const untrackedKind = findKind(englishName, wordKinds, suffixEquipment);
  return { baseName, englishName, equipment, untrackedKind };
}
