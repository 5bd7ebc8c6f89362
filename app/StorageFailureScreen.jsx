import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';

const CONTENT_BY_STATUS = {
  readFailed: {
    icon: 'file-tray-outline',
    title: 'Couldn’t open your log',
    message:
      'Nothing was changed or lost. Try again, and restart your phone if it keeps happening.',
  },
  newerFormat: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Repcall',
    message:
      'Your log was saved by a newer version. Update the app to open it. Nothing was changed.',
  },
};

export function StorageFailureScreen({ storageStatus, onRetry }) {
  return (
    <Screen>
      <EmptyState
        {...CONTENT_BY_STATUS[storageStatus]}
        tone="warning"
        actionLabel="Try again"
        onAction={onRetry}
      />
    </Screen>
  );
}
