import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { formatCount } from '../../utils/formatNumber';
import { LockedRow } from '../premium/LockedRow';

/** Stands in for the `count` items that the free tier hides, if any. `itemName` is singular. */
export function OlderItemsRow({ count, itemName }) {
  if (count === 0) return null;

  return (
    <LockedRow
      feature="history"
      title={formatCount(count, `older ${itemName}`)}
      subtitle={`Still saved. See ${count === 1 ? 'it' : 'them'} with Premium.`}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.md },
});
