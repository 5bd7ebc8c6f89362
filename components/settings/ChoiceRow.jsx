import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { ListRow } from '../ui/ListRow';
import { MenuSheet } from '../ui/MenuSheet';

/** Shows `formatValue(value)` and opens a menu of `values`. */
export function ChoiceRow({ icon, title, description, values, value, formatValue, onChange }) {
  const { openSheet } = useOverlay();
  const { haptics } = useServices();

  const items = values.map((option) => ({
    label: formatValue(option),
    isSelected: option === value,
    onPress() {
      haptics.playSelection();
      onChange(option);
    },
  }));

  return (
    <ListRow
      aria-label={`${title}, ${formatValue(value)}`}
      icon={icon}
      title={title}
      value={formatValue(value)}
      onPress={() => openSheet(MenuSheet, { title, subtitle: description, items })}
    />
  );
}
