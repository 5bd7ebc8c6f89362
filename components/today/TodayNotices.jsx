import { useActions, useAppState } from '../../context/StoreContext';
import {
  selectHasUnreportedValues,
  selectUnreadableValueCount,
} from '../../store/today/todaySelectors';
import { formatCount } from '../../utils/formatNumber';
import { PremiumBanner } from '../premium/PremiumBanner';
import { Notice } from '../ui/Notice';
import { useAsyncAction } from '../ui/useAsyncAction';

export function TodayNotices() {
  const { updateSettings } = useActions();
  const unreadableValueCount = useAppState(selectUnreadableValueCount);
  const hasUnreportedValues = useAppState(selectHasUnreportedValues);
  const [dismissNotice] = useAsyncAction(() =>
    updateSettings({ reportedUnreadableValueCount: unreadableValueCount }),
  );

  return (
    <>
      {hasUnreportedValues && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadableValueCount, 'saved item')} couldn’t be read`}
          message="Repcall kept a copy on this phone. The rest of your log is fine."
          onDismiss={dismissNotice}
        />
      )}
      <PremiumBanner />
    </>
  );
}
