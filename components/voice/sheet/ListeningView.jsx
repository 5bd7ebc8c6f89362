import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useOverlay } from '../../../context/OverlayContext';
import { useActions, useAppState } from '../../../context/StoreContext';
import { isMicrophoneOpen } from '../../../domain/listening/recognitionEvents';
import { selectSpeechPrompt, selectVoiceField } from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { LiveWaveform } from '../LiveWaveform';
import { PhraseExamplesSheet } from '../PhraseExamplesSheet';

const STATUS_LABELS = {
  listening: 'Listening',
  capturing: 'Listening',
  stopping: 'One moment',
  processing: 'One moment',
  suspended: 'Microphone in use',
};

// The newest words matter most, so a long transcript loses its beginning.
const MAX_VISIBLE_WORD_COUNT = 16;

/** The last word is muted, because the recognizer may still revise it. */
function LiveTranscript() {
  const transcript = useAppState(selectVoiceField, 'liveTranscript');
  if (!transcript) return <SpeechPrompt />;

  const words = transcript.split(' ');
  const settledWords = words.slice(-MAX_VISIBLE_WORD_COUNT, -1);
  return (
    <Text variant="title" weight="semibold" align="center">
      {words.length > MAX_VISIBLE_WORD_COUNT && '…'}
      {settledWords.map((word) => `${word} `).join('')}
      <Text variant="title" weight="semibold" color="muted">{`${words.at(-1)}…`}</Text>
    </Text>
  );
}

function SpeechPrompt() {
  const { openSheet } = useOverlay();
  const { cancelTapToTalk } = useActions();
  const prompt = useAppState(selectSpeechPrompt);

  function showExamples() {
    cancelTapToTalk();
    openSheet(PhraseExamplesSheet);
  }

  return (
    <>
      <Text variant="headline" weight="medium" color="muted" align="center">
        {prompt}
      </Text>
      <Button label="What can I say?" variant="text" onPress={showExamples} />
    </>
  );
}

// A screen reader's announcements would be transcribed, so this view makes none.
export function ListeningView() {
  const { cancelTapToTalk, dismissVoiceSheet, finishUtterance } = useActions();
  const statusLabel = useAppState(({ voice }) => STATUS_LABELS[voice.status] ?? 'Getting ready');
  const isListening = useAppState(({ voice }) => isMicrophoneOpen(voice));

  return (
    <Sheet
      onDismiss={dismissVoiceSheet}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={cancelTapToTalk} />
          <Button label="Done" onPress={finishUtterance} />
        </ButtonRow>
      }
    >
      <Text
        role="heading"
        variant="overline"
        color={isListening ? 'accent' : 'muted'}
        align="center"
      >
        {statusLabel}
      </Text>
      <LiveWaveform isActive={isListening} />
      <View style={styles.transcript}>
        <LiveTranscript />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  transcript: { minHeight: 132, gap: SPACING.xs, paddingTop: SPACING.md },
});
