import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { UNITS } from '../../constants/training';
import { capitalize } from '../../utils/formatText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChoiceRow } from './ChoiceRow';
import { useSettings } from './useSettings';
import { THEME_PREFERENCES } from '../../domain/training/settings';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));
const INCREMENTS = [0.5, 1, 1.25, 2, 2.5, 5, 10];

export function GeneralSettingsSection() {
  const [settings, saveSettings] = useSettings();

  return (
    <ListGroup label="General">
      <ListRow
        icon="barbell-outline"
        title="Unit"
        style={styles.unitRow}
        trailing={
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={settings.unit}
            onChange={(unit) => saveSettings({ unit })}
            style={styles.unitControl}
          />
        }
      />
      <ChoiceRow
        icon="add-circle-outline"
        title="Weight increment"
        description="How much each tap on + or − changes the weight"
        values={INCREMENTS}
        value={settings.increment}
        formatValue={(increment) => `${increment} ${settings.unit}`}
        onChange={(increment) => saveSettings({ increment })}
      />
      <ChoiceRow
        icon="contrast-outline"
        title="Theme"
        values={THEME_PREFERENCES}
        value={settings.theme}
        formatValue={capitalize}
        onChange={(theme) => saveSettings({ theme })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  unitRow: { paddingVertical: SPACING.sm },
  unitControl: { width: 112 },
});
