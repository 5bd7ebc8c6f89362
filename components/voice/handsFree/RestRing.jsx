import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useAppState } from '../../../context/StoreContext';
import { useTheme } from '../../../context/ThemeContext';
import { selectRestEndsAt, selectRestStartedAt } from '../../../store/rest/restSelectors';
import { formatTimer } from '../../../utils/formatDate';
import { Text } from '../../ui/Text';
import { useCountdown } from '../../workout/useCountdown';

// The ring is drawn in a 100 × 100 box and scaled to its size.
const CENTER = 50;
const STROKE_WIDTH = 5;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MIN_LABELED_SIZE = 110;

function Ring({ startedAt, endsAt, size }) {
  const { colors } = useTheme();
  const remainingMs = useCountdown(endsAt);
  const isOver = remainingMs <= 0;
  const remainingFraction = isOver ? 1 : Math.min(1, remainingMs / (endsAt - startedAt));
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const fontSize = Math.round(size * 0.26);

  return (
    <View
      accessible
      role="timer"
      aria-label={isOver ? 'Rest over' : `Rest ${formatTimer(remainingMs)}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.control} />
        <Circle
          {...circle}
          stroke={isOver ? colors.success : colors.accent}
          strokeLinecap="round"
          strokeDasharray={`${remainingFraction * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text
        variant="display"
        color={isOver ? 'success' : 'text'}
        isTabular
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.15), letterSpacing: -fontSize / 40 }}
      >
        {isOver ? 'Go' : formatTimer(remainingMs)}
      </Text>
      {size >= MIN_LABELED_SIZE && (
        <Text variant="overline" maxFontSizeMultiplier={1.2}>
          {isOver ? 'Rest over' : 'Rest'}
        </Text>
      )}
    </View>
  );
}

export function RestRing({ size }) {
  const startedAt = useAppState(selectRestStartedAt);
  const endsAt = useAppState(selectRestEndsAt);
  return endsAt === null ? null : <Ring startedAt={startedAt} endsAt={endsAt} size={size} />;
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
