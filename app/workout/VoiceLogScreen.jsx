import { EmptyVoiceLog } from '../../components/history/EmptyVoiceLog';
import { VoiceLogList } from '../../components/history/VoiceLogList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { useAppState } from '../../context/StoreContext';
import { selectVoiceLogCounts } from '../../store/history/voiceLogSelectors';
import { selectIsPremium } from '../../store/premium/premiumSelectors';
import { selectIsHistoryLoaded } from '../../store/workouts/workoutSelectors';
import { formatCount } from '../../utils/formatNumber';

function getOverline({ isHistoryLoaded, isPremium, visibleCount }) {
  if (!isPremium) return `Last ${FREE_HISTORY_DAY_COUNT} days`;
  return isHistoryLoaded ? formatCount(visibleCount, 'entry', 'entries') : 'Loading…';
}

export function VoiceLogScreen({ navigation }) {
  const isHistoryLoaded = useAppState(selectIsHistoryLoaded);
  const isPremium = useAppState(selectIsPremium);
  const { visibleCount, lockedCount } = useAppState(selectVoiceLogCounts);
  const isEmpty = isHistoryLoaded && visibleCount + lockedCount === 0;
  const overline = getOverline({ isHistoryLoaded, isPremium, visibleCount });
  const title = <ScreenHeader overline={overline} title="Voice log" />;

  return (
    <Screen
      header={<ScreenHeader compactTitle="Voice log" onBack={navigation.goBack} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <>
          {title}
          <EmptyVoiceLog title="Nothing said yet" />
        </>
      ) : (
        <VoiceLogList header={title} lockedCount={lockedCount} />
      )}
    </Screen>
  );
}
