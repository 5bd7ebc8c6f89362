import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../../constants/tokens';
import { useStyles } from '../../../context/ThemeContext';
import { formatValue } from '../../../domain/dialogue/previewText';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { WarningLines } from '../WarningLines';
import { EntryActions } from './EntryActions';
import { usePickExercise } from './usePickExercise';

// "1,000" and "102.5" no longer fit a tile at full size on a small phone.
const MAX_LARGE_VALUE_LENGTH = 3;

function ValueTile({ value, label, isFlagged, onPress }) {
  const styles = useStyles(createStyles);
  const text = formatValue(value);

  return (
    <Touchable
      aria-label={`${value ?? 'Missing'} ${label}`}
      accessibilityHint={isFlagged ? 'Needs checking. Edits the set' : 'Edits the set'}
      onPress={onPress}
      style={[styles.tile, isFlagged && styles.flagged]}
    >
      <Text
        variant={text.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'largeTitle'}
        color={value === null ? 'warning' : 'text'}
        isTabular
        numberOfLines={1}
        style={styles.value}
      >
        {text}
      </Text>
      <Text variant="overline" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The preview of one entry, with a tile for each number. */
export function SingleEntry({ item, isCorrection, onEdit }) {
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();
  const pickExercise = usePickExercise();
  const { entry, exercise, title, warningTexts, flaggedFields, isRecord, comparisonText } = item;
  const labels = {
    ...(!isCorrection && { setCount: entry.setCount === 1 ? 'set' : 'sets' }),
    reps: entry.reps === 1 ? 'rep' : 'reps',
    weight: exercise?.equipment === 'dumbbell' ? `${entry.unit} each` : entry.unit,
  };
  const showsComparison = comparisonText && (isCorrection || warningTexts.length === 0);

  return (
    <>
      <Touchable
        accessibilityHint="Changes the exercise"
        onPress={() => pickExercise(item.entryIndex)}
        style={styles.title}
      >
        <Text
          variant={isNarrowScreen ? 'headline' : 'heading'}
          weight="bold"
          color={flaggedFields.includes('exerciseId') ? 'warning' : 'text'}
          align="center"
        >
          {title}
        </Text>
      </Touchable>
      <View style={styles.tiles}>
        {Object.entries(labels).map(([field, label]) => (
          <ValueTile
            key={field}
            value={entry[field]}
            label={label}
            isFlagged={flaggedFields.includes(field)}
            onPress={onEdit}
          />
        ))}
      </View>
      <WarningLines texts={warningTexts} />
      {(isRecord || entry.isWarmup || showsComparison) && (
        <View style={styles.facts}>
          {entry.isWarmup && <Pill label="Warm-up" tone="warning" />}
          {isRecord && <Pill icon="trophy" label="New record" />}
          {showsComparison && (
            <Text variant="caption" color="muted" align="center" style={styles.comparison}>
              {comparisonText}
            </Text>
          )}
        </View>
      )}
      <EntryActions item={item} />
    </>
  );
}

function createStyles({ colors }) {
  return {
    title: { minHeight: SIZES.touchTarget, justifyContent: 'center', marginVertical: -SPACING.xs },
    tiles: { flexDirection: 'row', gap: 10 },
    tile: {
      flex: 1,
      alignItems: 'center',
      paddingVertical: SPACING.md,
      borderRadius: RADII.tile,
      borderWidth: 1.5,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    flagged: { borderColor: colors.warning },
    value: { lineHeight: 40 },
    facts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    comparison: { flexShrink: 1 },
  };
}
