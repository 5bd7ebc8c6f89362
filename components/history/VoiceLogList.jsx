import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useAppState } from '../../context/StoreContext';
import { selectVoiceLogPage } from '../../store/history/voiceLogSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { formatDay, formatRelativeDay } from '../../utils/formatDate';
import { SectionLabel } from '../ui/SectionLabel';
import { EmptyVoiceLog } from './EmptyVoiceLog';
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
      emptyState={<EmptyVoiceLog title="Nothing said lately" />}
      footer={<OlderItemsRow count={lockedCount} singular="older entry" plural="older entries" />}
      loadingMessage="Loading older entries…"
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.xxs },
});
