import { EmptyState } from '../ui/EmptyState';
import { useOpenToday } from './useOpenToday';

export function EmptyVoiceLog({ title }) {
  const openToday = useOpenToday();

  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={title}
      message="Log a set by voice, and what Repcall heard shows up here. It keeps the words, never the audio."
      actionLabel="Go to Today"
      onAction={openToday}
    />
  );
}
