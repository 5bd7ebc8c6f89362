import {
  applySettingsChanges,
  createDefaultSettings,
  restoreSettings,
} from '../../domain/training/settings';

const VALUE_NAME = 'settings';

export function createSettingsSlice({ store, services, database }) {
  const defaultSettings = createDefaultSettings(services.device.defaultUnit);

  function publishSettings() {
    store.setState({ settings: restoreSettings(database.getValue(VALUE_NAME), defaultSettings) });
  }

  async function updateSettings(changes) {
    await database.updateValue(VALUE_NAME, (storedSettings) =>
      applySettingsChanges(restoreSettings(storedSettings, defaultSettings), changes),
    );
    publishSettings();
  }

  return {
    initialState: { settings: defaultSettings },
    actions: { updateSettings },
    start: publishSettings,
  };
}
