import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** `items` is `[{ label, subtitle, icon, tone, isSelected, onPress }]`. A choice closes the menu. */
export function MenuSheet({ title, subtitle, items, onClose }) {
  function selectItem(item) {
    onClose();
    item.onPress();
  }

  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListGroup variant="inset">
        {items.map((item) => (
          <ListRow
            key={item.label}
            role={item.isSelected === undefined ? 'button' : 'radio'}
            aria-label={item.label}
            aria-checked={item.isSelected}
            accessibilityHint={item.subtitle}
            icon={item.icon}
            tone={item.tone}
            title={item.label}
            subtitle={item.subtitle}
            hasChevron={false}
            trailing={item.isSelected && <Icon name="checkmark" color="accent" />}
            onPress={() => selectItem(item)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
