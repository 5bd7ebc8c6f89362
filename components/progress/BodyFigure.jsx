import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Body from 'react-native-body-highlighter';

import { SPACING } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

// The width of the library's drawing at scale 1.
const DRAWING_WIDTH = 200;

// The library's names for the parts of each muscle group.
const BODY_PARTS = {
  chest: ['chest'],
  back: ['upper-back', 'lower-back', 'trapezius'],
  shoulders: ['deltoids'],
  biceps: ['biceps'],
  triceps: ['triceps'],
  quads: ['quadriceps'],
  hamstrings: ['hamstring'],
  glutes: ['gluteal'],
  core: ['abs', 'obliques'],
  calves: ['calves'],
};
// The library draws a part that is not listed in a fixed dark grey, whatever the theme.
const UNTRACKED_PARTS = 'adductors ankles feet forearm hair hands head knees neck tibialis'.split(
  ' ',
);

// Hexadecimal opacities of the accent, for a third, two thirds and all of the largest share.
const LEVEL_OPACITIES = ['66', 'AA', 'FF'];

const Figures = memo(function Figures({ scale, ...levels }) {
  const { colors } = useTheme();
  const shades = [colors.divider, ...LEVEL_OPACITIES.map((opacity) => colors.accent + opacity)];
  const parts = [
    ...UNTRACKED_PARTS.map((slug) => ({ slug, color: shades[0] })),
    ...Object.entries(BODY_PARTS).flatMap(([muscleGroup, slugs]) =>
      slugs.map((slug) => ({ slug, color: shades[levels[muscleGroup] ?? 0] })),
    ),
  ];

  return (
    <View aria-hidden style={styles.figures}>
      <Body data={parts} side="front" scale={scale} border="none" />
      <Body data={parts} side="back" scale={scale} border="none" />
    </View>
  );
});

/**
 * Shades the front and back of a body, each `width` wide, by `split`, largest share first. It
 * redraws only when a shade changes.
 */
export function BodyFigure({ split, width }) {
  const levels = split.map(({ muscleGroup, share }) => [
    muscleGroup,
    Math.ceil((share / split[0].share) * LEVEL_OPACITIES.length),
  ]);
  return <Figures scale={width / DRAWING_WIDTH} {...Object.fromEntries(levels)} />;
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    // The drawings have empty space around them.
    margin: -SPACING.sm,
    pointerEvents: 'none',
  },
});
