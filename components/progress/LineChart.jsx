import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { findNearestPointIndex, layOutChart } from '../../domain/progress/chartLayout';
import { formatDay } from '../../utils/formatDate';
import { Text } from '../ui/Text';
import { ChartPlot } from './ChartPlot';

export const CHART_HEIGHT = 176;

const PLOT_HEIGHT = 152;
const Y_AXIS_WIDTH = 44;
// Leaves room for the marker of the selected point.
const PLOT_INSET = 9;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const getPlotBounds = (width) => ({
  left: Y_AXIS_WIDTH + PLOT_INSET,
  right: Math.max(width, 2 * Y_AXIS_WIDTH) - PLOT_INSET,
  top: PLOT_INSET,
  bottom: PLOT_HEIGHT - PLOT_INSET,
});

/**
 * Draws a non-empty `series` of `{ day, value }`. `onSelect` receives the index under the finger,
 * and null when the finger lifts. A screen reader steps through the points and reads `valueText`.
 */
export function LineChart({ label, series, selectedIndex, valueText, onSelect }) {
  const [width, setWidth] = useState(0);
  const bounds = useMemo(() => getPlotBounds(width), [width]);
  const layout = useMemo(() => layOutChart(series, bounds), [series, bounds]);

  const pan = useMemo(() => {
    const selectPointAt = ({ x }) => onSelect(findNearestPointIndex(layout.points, x));
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-4, 4])
      .failOffsetY([-12, 12])
      .onBegin(selectPointAt)
      .onUpdate(selectPointAt)
      .onFinalize(() => onSelect(null));
  }, [layout, onSelect]);

  function stepSelection({ nativeEvent }) {
    const nextIndex = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (series[nextIndex]) onSelect(nextIndex);
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        // With role="slider", iOS does not set the trait that enables the actions.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <ChartPlot
          width={width}
          height={PLOT_HEIGHT}
          bounds={bounds}
          layout={layout}
          selectedIndex={selectedIndex}
        />
        <View style={[styles.xAxis, layout.axisDays.length === 1 && styles.centered]}>
          {layout.axisDays.map((day) => (
            <Text
              key={day}
              variant="micro"
              weight="medium"
              color="muted"
              maxFontSizeMultiplier={1.3}
            >
              {formatDay(day, 'MMM d')}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, justifyContent: 'space-between' },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: Y_AXIS_WIDTH },
  centered: { justifyContent: 'center' },
});
