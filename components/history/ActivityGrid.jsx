import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { findNearestTrainedCell } from '../../domain/history/activityGrid';
import { DAYS_PER_WEEK } from '../../utils/calendar';
import { formatDay } from '../../utils/formatDate';
import { Text } from '../ui/Text';

// The accent's opacity at each activity level from 1 up.
const LEVEL_OPACITIES = [0.35, 0.55, 0.8, 1];
const CELL_MARGIN = 1.5;

/** Names each month above the column of its first Monday. */
function MonthLabels({ weeks }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.monthLabels}>
      {weeks.map(([{ day: monday }], weekIndex) => {
        if (Number(monday.slice(8)) > DAYS_PER_WEEK) return null;
        const isLastColumn = weekIndex === weeks.length - 1;
        const position = isLastColumn
          ? { right: 0 }
          : { left: `${(100 * weekIndex) / weeks.length}%` };
        return (
          <Text
            key={monday}
            variant="micro"
            weight="medium"
            color="muted"
            maxFontSizeMultiplier={1.1}
            style={[styles.monthLabel, position]}
          >
            {formatDay(monday, 'MMM')}
          </Text>
        );
      })}
    </View>
  );
}

/**
 * One column per week. A cell is far smaller than a fingertip, so the grid is one touch target that
 * calls `onSelectCell` with the nearest cell that has a workout. Screen readers get `label`, and
 * reach the same workouts through the list.
 */
export function ActivityGrid({ weeks, label, onSelectCell }) {
  const styles = useStyles(createStyles);
  const gridWidthRef = useRef(0);
  // `onPress` can follow `onPressIn` before a render, so it cannot read the highlight's state.
  const touchedCellRef = useRef(null);
  const [highlightedCell, setHighlightedCell] = useState(null);

  function touchNearestCell({ nativeEvent }) {
    const cellSize = gridWidthRef.current / weeks.length;
    touchedCellRef.current = findNearestTrainedCell(weeks, {
      x: nativeEvent.locationX / cellSize,
      y: nativeEvent.locationY / cellSize,
      maxDistance: SIZES.touchTarget / 2 / cellSize,
    });
    setHighlightedCell(touchedCellRef.current);
  }

  function getCellStyle(cell) {
    if (cell === highlightedCell) return styles.highlightedCell;
    if (cell.level === 0) return styles.restCell;
    return [styles.trainedCell, { opacity: LEVEL_OPACITIES[cell.level - 1] }];
  }

  return (
    <View style={styles.container}>
      <MonthLabels weeks={weeks} />
      <Pressable
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => (gridWidthRef.current = nativeEvent.layout.width)}
        onPressIn={touchNearestCell}
        onPressOut={() => setHighlightedCell(null)}
        onPress={() => touchedCellRef.current && onSelectCell(touchedCellRef.current)}
      >
        <View style={styles.weeks}>
          {weeks.map((cells, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {cells.map((cell, dayIndex) => (
                <View key={dayIndex} style={getCellStyle(cell)} />
              ))}
            </View>
          ))}
        </View>
      </Pressable>
    </View>
  );
}

function createStyles({ colors }) {
  const cell = { width: '100%', aspectRatio: 1, borderRadius: 3 };
  return {
    container: { gap: SPACING.xxs, marginHorizontal: -CELL_MARGIN },
    monthLabels: { height: SPACING.lg },
    monthLabel: { position: 'absolute', marginHorizontal: CELL_MARGIN },
    // Without pointer events on the cells, a touch's location is relative to the whole grid.
    weeks: { flexDirection: 'row', pointerEvents: 'none' },
    week: { flex: 1, gap: 2 * CELL_MARGIN, padding: CELL_MARGIN },
    restCell: { ...cell, backgroundColor: colors.control },
    trainedCell: { ...cell, backgroundColor: colors.accent },
    highlightedCell: { ...cell, backgroundColor: colors.text },
  };
}
