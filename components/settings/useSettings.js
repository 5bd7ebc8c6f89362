import { useActions, useAppState } from '../../context/StoreContext';
import { selectSettings } from '../../store/settings/settingsSelectors';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Returns `[settings, saveSettings]`. A failed save shows an error and changes nothing. */
export function useSettings() {
  const [saveSettings] = useAsyncAction(useActions().updateSettings);
  return [useAppState(selectSettings), saveSettings];
}
