import { useState } from 'react';

import { formatNumber } from '../../utils/formatNumber';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const INITIAL_ROW_COUNT = 4;
const ROWS_PER_PAGE = 50;

/** A ListGroup that shows its first `items` and the rest on request. Without items it is hidden. */
export function ExpandableGroup({ label, footer, items, renderRow }) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  // A row that reveals one more row would save no space.
  const visibleItems = items.length > rowLimit + 1 ? items.slice(0, rowLimit) : items;
  const hiddenCount = items.length - visibleItems.length;

  return (
    <ListGroup label={label} footer={footer}>
      {visibleItems.map(renderRow)}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${formatNumber(Math.min(hiddenCount, ROWS_PER_PAGE))} more`}
          trailing={<Icon name="chevron-down" size={18} color="accent" />}
          onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
        />
      )}
    </ListGroup>
  );
}
