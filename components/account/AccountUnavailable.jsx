import { EmptyState } from '../ui/EmptyState';

export function AccountUnavailable({ onBack }) {
  return (
    <EmptyState
      icon="cloud-offline"
      tone="neutral"
      title="Sign-in is unavailable"
      message="This version of Repcall has no accounts. Your workouts are saved on this phone."
      actionLabel="Go back"
      onAction={onBack}
    />
  );
}
