import { Fragment, useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { FONTS, TYPOGRAPHY } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { formatCompactNumber } from '../../utils/formatNumber';

const MAX_DOTTED_POINT_COUNT = 8;
const MAX_THICK_LINE_POINT_COUNT = 60;
const LABEL_BASELINE_OFFSET = 4;

/** Draws the result of `layOutChart`, with a marker on the point at `selectedIndex`. */
export function ChartPlot({ width, height, bounds, layout, selectedIndex }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { points, linePath, areaPath, yTicks } = layout;
  const [selectedX, selectedY] = points[selectedIndex];

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {yTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={bounds.left} x2={bounds.right} y1={y} y2={y} stroke={colors.divider} />
          <Text
            x={0}
            y={y + LABEL_BASELINE_OFFSET}
            fill={colors.muted}
            fontFamily={FONTS.medium}
            fontSize={TYPOGRAPHY.micro.fontSize}
          >
            {formatCompactNumber(value)}
          </Text>
        </Fragment>
      ))}
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={points.length > MAX_THICK_LINE_POINT_COUNT ? 1.5 : 2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOTTED_POINT_COUNT &&
        points.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.accent} />
        ))}
      {selectedIndex < points.length - 1 && (
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={bounds.top}
          y2={bounds.bottom}
          stroke={colors.muted}
          strokeDasharray="3 4"
        />
      )}
      <Circle cx={selectedX} cy={selectedY} r={8} fill={colors.controlRaised} />
      <Circle cx={selectedX} cy={selectedY} r={5.5} fill={colors.accent} />
    </Svg>
  );
}
