import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { selectAccountUser } from '../../store/account/accountSelectors';
import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useSubscriptionManagement } from './useSubscriptionManagement';

const NOTICES = {
  cancelled: { tone: 'info', message: 'Purchase canceled. You weren’t charged.' },
  pending: {
    tone: 'info',
    icon: 'time',
    title: 'Waiting for your payment',
    message: 'Premium unlocks by itself once it’s approved. You can keep training.',
  },
  suspended: {
    tone: 'warning',
    title: 'Your subscription is on hold',
    message: 'Resume it or update your payment method to get Premium back.',
  },
  notFound: {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription.',
  },
  restoreFailed: {
    tone: 'danger',
    title: 'Couldn’t restore',
    message: 'Check your connection and try again.',
  },
  unreachable: {
    tone: 'danger',
    title: 'Can’t reach the store',
    message: 'Check your connection and try again.',
  },
  notAllowed: {
    tone: 'danger',
    title: 'The store can’t take this purchase',
    message: 'Check that you’re signed in to it, can pay, and have purchases turned on.',
  },
  productUnavailable: {
    tone: 'danger',
    title: 'Not available right now',
    message: 'The store isn’t offering this here. Try again later.',
  },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Try again. If you were charged, tap Restore.',
  },
};

/** Explains an `outcome` of usePurchaseFlow or an error code of usePlans. Success shows nothing. */
export function PurchaseNotice({ outcome }) {
  const navigation = useNavigation();
  const { cloud } = useServices();
  const accountUser = useAppState(selectAccountUser);
  const openManagement = useSubscriptionManagement();
  const notice = NOTICES[outcome];
  // Notice announces the danger tone itself.
  useAnnouncement(notice && notice.tone !== 'danger' ? (notice.title ?? notice.message) : null);

  if (!notice) return null;
  if (outcome === 'suspended') {
    return <Notice {...notice} actionLabel="Manage subscription" onAction={openManagement} />;
  }
  if (outcome === 'notFound' && cloud && !accountUser) {
    return (
      <Notice
        {...notice}
        message={`${notice.message} Subscribed on another phone? Your Repcall account brings it over.`}
        actionLabel="Sign in"
        onAction={() => navigation.navigate('SignIn')}
      />
    );
  }
  return <Notice {...notice} />;
}
