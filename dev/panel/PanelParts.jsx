import { Pressable, StyleSheet, Switch, Text, TextInput, View } from 'react-native';

import { THEMES } from '../../constants/tokens';

const { colors } = THEMES.dark;

export function PanelSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

export function PanelRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function PanelText({ children }) {
  return <Text style={styles.note}>{children}</Text>;
}

export function PanelButton({ label, isSelected = false, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
  );
}

export function PanelSwitch({ label, value, onValueChange }) {
  return (
    <PanelRow>
      <Switch aria-label={label} value={value} onValueChange={onValueChange} />
      <Text style={styles.label}>{label}</Text>
    </PanelRow>
  );
}

export function PanelInput({ label, ...inputProps }) {
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.muted}
      style={styles.input}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, padding: 16, borderRadius: 16, backgroundColor: colors.surface },
  title: { color: colors.muted, fontSize: 12, fontWeight: '600', textTransform: 'uppercase' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  note: { color: colors.muted, fontSize: 13 },
  label: { color: colors.text, fontSize: 13, fontWeight: '500' },
  button: { padding: 10, borderRadius: 8, backgroundColor: colors.control },
  selected: { backgroundColor: colors.accent },
  selectedLabel: { color: colors.onAccent },
  input: {
    flex: 1,
    minWidth: 0,
    padding: 10,
    borderRadius: 8,
    color: colors.text,
    backgroundColor: colors.control,
  },
});
