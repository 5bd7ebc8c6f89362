import { AccountDetails } from '../../components/account/AccountDetails';
import { AccountUnavailable } from '../../components/account/AccountUnavailable';
import { useLocalLogOverline } from '../../components/account/useLocalLogOverline';
import { EmptyState } from '../../components/ui/EmptyState';
import { LoadingState } from '../../components/ui/LoadingState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppState } from '../../context/StoreContext';
import { selectAccountUser } from '../../store/account/accountSelectors';
import { selectSyncStatus } from '../../store/sync/syncSelectors';

export function AccountScreen({ navigation }) {
  const user = useAppState(selectAccountUser);
  const status = useAppState(selectSyncStatus);
  const goBack = () => navigation.goBack();
  const overline = useLocalLogOverline();

  return (
    <Screen header={<ScreenHeader onBack={goBack} />}>
      <ScreenHeader overline={overline} title="Account" />
      {status === 'unavailable' && <AccountUnavailable onBack={goBack} />}
      {status === 'loading' && <LoadingState message="Checking your account…" />}
      {status === 'signedOut' && (
        <EmptyState
          icon="person-circle-outline"
          title="You’re signed out"
          message="Logging works without an account. Sign in to sync across your devices."
          actionLabel="Sign in"
          onAction={() => navigation.navigate('SignIn')}
        />
      )}
      {user && <AccountDetails user={user} />}
    </Screen>
  );
}
