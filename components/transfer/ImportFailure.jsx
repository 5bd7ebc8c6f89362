import { useActions } from '../../context/StoreContext';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useAnnouncement } from '../ui/useAnnouncement';
import { describeImportFailure } from './importMessages';

export function ImportFailure({ flow: { error }, onBack }) {
  const { pickImportFile, undoImport } = useActions();
  const { title, message } = describeImportFailure(error);
  const isUndo = error.code === 'undoFailed';
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen header={<ScreenHeader onBack={onBack} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        actionLabel={isUndo ? 'Undo again' : 'Choose a file'}
        onAction={isUndo ? undoImport : pickImportFile}
      />
    </Screen>
  );
}
