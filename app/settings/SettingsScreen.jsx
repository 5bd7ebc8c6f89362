import { AccountSettingsSection } from '../../components/account/AccountSettingsSection';
import { SubscriptionSettingsSection } from '../../components/premium/SubscriptionSettingsSection';
import { AboutSettingsSection } from '../../components/settings/AboutSettingsSection';
import { GeneralSettingsSection } from '../../components/settings/GeneralSettingsSection';
import { RestSettingsSection } from '../../components/settings/RestSettingsSection';
import { DataSettingsSection } from '../../components/transfer/DataSettingsSection';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VoiceSettingsSection } from '../../components/voice/VoiceSettingsSection';
import { useServices } from '../../context/ServicesContext';

export function SettingsScreen({ navigation }) {
  const { device } = useServices();

  return (
    <Screen header={<ScreenHeader compactTitle="Settings" onBack={navigation.goBack} />}>
      <ScreenHeader overline={`Repcall ${device.appVersion}`} title="Settings" />
      <GeneralSettingsSection />
      <VoiceSettingsSection />
      <RestSettingsSection />
      <SubscriptionSettingsSection />
      <AccountSettingsSection />
      <DataSettingsSection />
      <AboutSettingsSection />
    </Screen>
  );
}
