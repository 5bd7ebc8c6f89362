import { Platform, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { selectActiveWorkoutStart } from '../../store/today/todaySelectors';
import { BottomFade } from '../ui/BottomFade';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ElapsedTime } from '../workout/ElapsedTime';
import { useTabBarOffset } from './useBottomInset';

const TAB_ICONS = { Today: 'barbell', History: 'calendar', Progress: 'stats-chart' };

// iOS has no trait for `tablist`, and Android throws on `tabbar`.
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

function Tab({ name, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const startedAt = useAppState(selectActiveWorkoutStart);
  const showsTimer = name === 'Today' && !isSelected && startedAt !== null;
  const color = isSelected ? 'accent' : 'muted';
  const icon = isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`;

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={styles.icon}>
        {showsTimer ? (
          <ElapsedTime
            startedAt={startedAt}
            variant="caption"
            weight="bold"
            color="accent"
            maxFontSizeMultiplier={1.2}
          />
        ) : (
          <Icon name={icon} size={23} color={color} />
        )}
      </View>
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Touchable>
  );
}

/** Pass as `tabBar={(props) => <TabBar {...props} />}`. Screens reserve `useBottomInset()`. */
export function TabBar({ state, navigation }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useTabBarOffset();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={styles.backdrop}>
        <BottomFade />
      </View>
      <View accessibilityRole={BAR_ROLE} style={styles.bar}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

function createStyles({ colors, shadows }) {
  return {
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: SPACING.xl,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    backdrop: { ...StyleSheet.absoluteFill, top: SPACING.lg },
    bar: {
      flexDirection: 'row',
      width: '100%',
      maxWidth: 400,
      height: SIZES.tabBar,
      borderRadius: RADII.full,
      backgroundColor: colors.raised,
      boxShadow: shadows.floating,
    },
    icon: { height: 26, justifyContent: 'center' },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  };
}
