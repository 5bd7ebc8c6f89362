import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../../constants/tokens';
import { useActions, useAppState } from '../../../context/StoreContext';
import { selectIsHandsFreeOn } from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ConfirmButton } from '../ConfirmButton';
import { SaveErrorNotice } from '../SaveErrorNotice';
import { EntryEditor } from './EntryEditor';
import { EntryRow } from './EntryRow';
import { QuotedTranscript } from './QuotedTranscript';
import { SingleEntry } from './SingleEntry';
import { usePickExercise } from './usePickExercise';

export const PreviewView = memo(function PreviewView({ preview }) {
  const { cancelAutoConfirm, discardPreview, dismissVoiceSheet, startTapToTalk } = useActions();
  const isHandsFreeOn = useAppState(selectIsHandsFreeOn);
  const pickExercise = usePickExercise();
  const [editedIndex, setEditedIndex] = useState(null);
  const { transcript, items, canSave } = preview;
  const unnamedItem = items.find(({ exercise }) => !exercise);
  const summary = items.flatMap(({ title, warningTexts }) => [title, ...warningTexts]).join('. ');
  useAnnouncement(editedIndex === null ? summary : null);

  function editEntry(entryIndex) {
    cancelAutoConfirm();
    setEditedIndex(entryIndex);
  }

  if (items[editedIndex]) {
    return (
      <EntryEditor preview={preview} entryIndex={editedIndex} onBack={() => setEditedIndex(null)} />
    );
  }

  const footer = (
    <>
      <SaveErrorNotice />
      {unnamedItem ? (
        <Button
          label="Pick exercise"
          icon="search"
          onPress={() => pickExercise(unnamedItem.entryIndex)}
        />
      ) : (
        <ConfirmButton disabled={!canSave} />
      )}
      <View style={styles.buttons}>
        <Button
          label="Edit"
          variant="secondary"
          onPress={() => editEntry(preview.focusedIndex)}
          style={styles.button}
        />
        {!isHandsFreeOn && (
          <IconButton
            icon="mic"
            label="Say a correction"
            onPress={startTapToTalk}
            style={styles.micButton}
          />
        )}
        <Button
          label="Discard"
          variant="secondary"
          onPress={discardPreview}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Sheet onDismiss={dismissVoiceSheet} footer={footer}>
      <QuotedTranscript transcript={transcript} />
      {items.length === 1 ? (
        <SingleEntry
          item={items[0]}
          isCorrection={preview.isCorrection}
          onEdit={() => editEntry(0)}
        />
      ) : (
        items.map((item) => (
          <EntryRow key={item.entryIndex} item={item} onEdit={() => editEntry(item.entryIndex)} />
        ))
      )}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
  micButton: { width: SIZES.button, height: 'auto', borderRadius: RADII.card },
});
