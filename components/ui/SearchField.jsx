import { IconButton } from './IconButton';
import { TextField } from './TextField';

/** `label` is the placeholder and the accessible name. */
export function SearchField({ label, value, onChangeText, ...props }) {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
