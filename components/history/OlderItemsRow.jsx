import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { formatCount } from '../../utils/formatNumber';
import { LockedRow } from '../premium/LockedRow';

/** Stands in for the `count` items that the free tier hides, if any. */
export function OlderItemsRow({ count, singular, plural }) {
  if (count === 0) return null;

  return (
    <LockedRow
      feature="history"
      title={formatCount(count, singular, plural)}
      subtitle={`Still saved. See ${count === 1 ? 'it' : 'them'} with Premium.`}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.md },
});
