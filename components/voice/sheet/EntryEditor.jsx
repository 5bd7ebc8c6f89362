import { useActions } from '../../../context/StoreContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/Sheet';
import { PickExerciseButton } from '../../workout/PickExerciseButton';
import { SetForm } from '../../workout/SetForm';
import { ConfirmButton } from '../ConfirmButton';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { EntryActions } from './EntryActions';
import { QuotedTranscript } from './QuotedTranscript';

/** Edits one entry of `preview` in place. A preview's only entry can be confirmed from here. */
export function EntryEditor({ preview, entryIndex, onBack }) {
  const { dismissVoiceSheet, editPreviewEntry, pickPreviewExercise, removePreviewEntry } =
    useActions();
  const { items, isCorrection, canSave, transcript } = preview;
  const item = items[entryIndex];
  // A correction changes one saved set, so it has no set count.
  const draft = isCorrection ? { ...item.entry, setCount: undefined } : item.entry;

  function removeEntry() {
    removePreviewEntry(entryIndex);
    onBack();
  }

  const buttons =
    items.length === 1 ? (
      <ButtonRow>
        <Button label="Back" variant="secondary" onPress={onBack} />
        <ConfirmButton disabled={!canSave} />
      </ButtonRow>
    ) : (
      <ButtonRow>
        <Button label="Remove" variant="danger" onPress={removeEntry} />
        <Button label="Done" onPress={onBack} />
      </ButtonRow>
    );

  return (
    <Sheet
      title={item.exercise?.name ?? 'Pick exercise'}
      action={<PickExerciseButton onSelect={({ id }) => pickPreviewExercise(entryIndex, id)} />}
      onDismiss={dismissVoiceSheet}
      footer={
        <>
          <SaveErrorNotice />
          {buttons}
        </>
      }
    >
      <QuotedTranscript transcript={transcript} align="left" />
      <EntryActions item={item} />
      <SetForm draft={draft} onChange={(changes) => editPreviewEntry(entryIndex, changes)} />
    </Sheet>
  );
}
