import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { formatTimer } from '../../utils/formatDate';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { useAsyncAction } from '../ui/useAsyncAction';
import { ChoiceRow } from './ChoiceRow';
import { useSettings } from './useSettings';

const REST_SECONDS = [30, 60, 90, 120, 150, 180, 240, 300];

export function RestSettingsSection() {
  const [settings, saveSettings] = useSettings();
  const { enableRestAlert } = useActions();
  const { device, links } = useServices();
  const { showDialog } = useOverlay();

  // From Android 14 the exact-alarm permission starts off denied, and only the user can grant it.
  const canAlertBeLate = device.platform === 'android' && settings.restTimer && settings.restAlert;

  const [turnOnAlert] = useAsyncAction(async () => {
    if (await enableRestAlert()) return;
    showDialog({
      icon: 'notifications-off-outline',
      tone: 'warning',
      title: 'Notifications are off',
      message: 'Allow notifications for Repcall in your phone’s settings, then turn this on again.',
      actions: [{ label: 'Open Settings', onPress: links.openSettings }],
      cancelLabel: 'Not now',
    });
  });

  return (
    <ListGroup label="Rest">
      <SwitchRow
        icon="timer-outline"
        title="Rest timer"
        subtitle="Starts when you log a set"
        value={settings.restTimer}
        onChange={(restTimer) => saveSettings({ restTimer })}
      />
      {settings.restTimer && (
        <ChoiceRow
          icon="hourglass-outline"
          title="Rest time"
          values={REST_SECONDS}
          value={settings.restSeconds}
          formatValue={(seconds) => formatTimer(seconds * 1000)}
          onChange={(restSeconds) => saveSettings({ restSeconds })}
        />
      )}
      {settings.restTimer && (
        <SwitchRow
          icon="notifications-outline"
          title="Alert when rest is over"
          subtitle="Also while your phone is locked"
          value={settings.restAlert}
          onChange={(isOn) => (isOn ? turnOnAlert() : saveSettings({ restAlert: false }))}
        />
      )}
      {canAlertBeLate && (
        <ListRow
          icon="alarm-outline"
          title="Alert arriving late?"
          subtitle="Allow “Alarms & reminders” for Repcall"
          onPress={() => links.openSettings()}
        />
      )}
    </ListGroup>
  );
}
