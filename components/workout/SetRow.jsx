import { memo } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useStyles } from '../../context/ThemeContext';
import { formatSet } from '../../domain/training/formatTraining';
import { getDisplayWeight } from '../../domain/training/weight';
import { formatNumber } from '../../utils/formatNumber';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EditSetSheet } from './EditSetSheet';
import { NewSetFlash } from './NewSetFlash';
import { SetText } from './SetText';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteSet } from './useDeleteSet';
import { SetNumber } from './SetNumber';

const SOURCES = {
  voice: { icon: 'mic-outline', description: 'logged by voice' },
  manual: { icon: 'hand-left-outline', description: 'logged by hand' },
  import: { icon: 'download-outline', description: 'imported' },
};
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete set' }];

function describeSet({ set, number, previousSet, isRecord, unit }) {
  return [
    `${set.isWarmup ? 'Warm-up' : 'Set'} ${number}`,
    formatSet(set, unit),
    SOURCES[set.source].description,
    isRecord && 'personal record',
    previousSet && `last time ${formatSet(previousSet, unit)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A tap edits the set and a swipe deletes it. */
export const SetRow = memo(function SetRow(props) {
  const { set, number, previousSet, isRecord, isLatest, unit } = props;
  const styles = useStyles(createStyles);
  const { openSheet } = useOverlay();
  const deleteSet = useDeleteSet(set, unit);

  return (
    <SwipeToDelete onDelete={deleteSet}>
      <View style={isLatest ? styles.latestBackground : styles.background}>
        <NewSetFlash createdAt={set.createdAt} />
        <Touchable
          aria-label={describeSet(props)}
          accessibilityHint="Edits the set"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={deleteSet}
          onPress={() => openSheet(EditSetSheet, { set })}
          style={styles.row}
        >
          <SetNumber number={number} isWarmup={set.isWarmup} />
          <View style={styles.details}>
            <View style={styles.result}>
              <SetText set={set} unit={unit} />
              {isRecord && <Pill icon="trophy" label="PR" />}
            </View>
            {previousSet && (
              <Text variant="caption" color="muted">
                {`last ${previousSet.reps} × ${formatNumber(getDisplayWeight(previousSet, unit))}`}
              </Text>
            )}
          </View>
          <Icon name={SOURCES[set.source].icon} size={16} color="muted" />
        </Touchable>
      </View>
    </SwipeToDelete>
  );
});

function createStyles({ colors }) {
  return {
    background: { backgroundColor: colors.surface },
    latestBackground: { backgroundColor: colors.accentSurface },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: 48,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xs,
    },
    details: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
    result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  };
}
