import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectVoiceLogPage } from '../../store/history/voiceLogSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatDay, formatRelativeDay } from '../../utils/formatDate';
import { EmptyState } from '../ui/EmptyState';
import { SectionLabel } from '../ui/SectionLabel';
import { OlderItemsRow } from './OlderItemsRow';
import { PagedList } from './PagedList';
import { VoiceLogCard } from './VoiceLogCard';

const PAGE_SIZE = 60;

function DayHeading({ day }) {
  const today = useAppState(selectToday);

  return (
    <SectionLabel
      label={formatRelativeDay(day, today)}
      detail={formatDay(day, 'EEEE')}
      color="text"
      style={styles.heading}
    />
  );
}

function renderRow({ item: row }) {
  return row.type === 'day' ? (
    <DayHeading day={row.day} />
  ) : (
    <VoiceLogCard voiceLog={row.voiceLog} />
  );
}

export function VoiceLogList({ header, lockedCount }) {
  return (
    <PagedList
      selectPage={selectVoiceLogPage}
      pageSize={PAGE_SIZE}
      renderRow={renderRow}
      header={header}
      emptyState={
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="Nothing said lately"
          message="Say a set and it will show up here."
        />
      }
      footer={<OlderItemsRow count={lockedCount} itemName="voice log" />}
      loadingMessage="Loading older entries…"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xxs },
});
