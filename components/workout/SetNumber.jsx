import { StyleSheet } from 'react-native';

import { Text } from '../ui/Text';

/** The number of a working set, or "W" for a warm-up. */
export function SetNumber({ number, isWarmup }) {
  return (
    <Text
      aria-label={isWarmup ? 'Warm-up' : `Set ${number}`}
      variant="caption"
      weight="bold"
      color={isWarmup ? 'warning' : 'muted'}
      style={styles.number}
    >
      {isWarmup ? 'W' : number}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 18 } });
