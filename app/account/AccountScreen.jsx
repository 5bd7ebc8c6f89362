import { AccountDetails } from '../../components/account/AccountDetails';
import { useLocalLogOverline } from '../../components/account/useLocalLogOverline';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppState } from '../../context/StoreContext';
import { selectAccountUser } from '../../store/account/accountSelectors';

export function AccountScreen({ navigation }) {
  const user = useAppState(selectAccountUser);
  const overline = useLocalLogOverline();

  return (
    <Screen header={<ScreenHeader compactTitle="Account" onBack={navigation.goBack} />}>
      <ScreenHeader overline={overline} title="Account" />
      {user ? (
        <AccountDetails user={user} />
      ) : (
        <EmptyState
          icon="person-circle-outline"
          title="You’re signed out"
          message="Logging works without an account. Sign in to sync across your devices."
          actionLabel="Sign in"
          onAction={() => navigation.navigate('SignIn')}
        />
      )}
    </Screen>
  );
}
