import { applySettingsChanges, createDefaultSettings } from '../../domain/training/settings';

const VALUE_NAME = 'settings';

export function createSettingsSlice({ store, services, database }) {
  const defaultSettings = createDefaultSettings(services.device.defaultUnit);

  function publishSettings() {
    store.setState({ settings: { ...defaultSettings, ...database.getValue(VALUE_NAME) } });
  }

  async function updateSettings(changes) {
    await database.updateValue(VALUE_NAME, (storedSettings) =>
      applySettingsChanges({ ...defaultSettings, ...storedSettings }, changes),
    );
    publishSettings();
  }

  return {
    initialState: { settings: defaultSettings },
    actions: { updateSettings },
    start: publishSettings,
  };
}
