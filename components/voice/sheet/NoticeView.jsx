import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/tokens';
import { useOverlay } from '../../../context/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { useActions, useAppState } from '../../../context/StoreContext';
import { selectHasPreview } from '../../../store/voice/voiceSelectors';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { ManualSetSheet } from '../../workout/ManualSetSheet';
import { BLOCK_MESSAGES } from '../blockMessages';
import { FinishButtons } from '../FinishButtons';
import { PhraseExamplesSheet } from '../PhraseExamplesSheet';
import { QuotedTranscript } from './QuotedTranscript';

const UNTRACKED_MESSAGE = 'Repcall logs barbell and dumbbell lifts. Nothing was saved.';

const MESSAGES = {
  ...BLOCK_MESSAGES,
  unrecognized: {
    icon: 'ear',
    title: "Didn't catch that",
    message: 'Say the exercise, reps and weight.',
    offersExamples: true,
  },
  cardio: {
    icon: 'walk',
    title: "Cardio isn't tracked",
    message: UNTRACKED_MESSAGE,
  },
  bodyweight: {
    icon: 'body',
    title: "Bodyweight isn't tracked",
    message: UNTRACKED_MESSAGE,
  },
  plates: {
    icon: 'barbell',
    title: 'Say the weight, not the plates',
    message: 'Give the total with the bar, such as “225 for 5”. Nothing was saved.',
  },
  answer: { icon: 'chatbubble-ellipses', tone: 'accent' },
  finish: { icon: 'flag', tone: 'accent', title: 'Finish workout?' },
};

function RecoveryButtons({ code }) {
  const { links } = useServices();
  const { openSheet } = useOverlay();
  const { closeVoiceNotice, startTapToTalk } = useActions();
  const hasPreview = useAppState(selectHasPreview);

  function addSetByHand() {
    closeVoiceNotice();
    openSheet(ManualSetSheet);
  }

  return (
    <>
      {MESSAGES[code].opensSettings ? (
        <Button
          label="Open Settings"
          icon="settings-outline"
          onPress={() => links.openSettings()}
        />
      ) : (
        <Button
          label={code === 'answer' ? 'Say a set' : 'Try again'}
          icon="mic"
          onPress={startTapToTalk}
        />
      )}
      <ButtonRow>
        {!hasPreview && <Button label="Add set" variant="secondary" onPress={addSetByHand} />}
        <Button
          label={hasPreview ? 'Back' : 'Close'}
          variant="secondary"
          onPress={closeVoiceNotice}
        />
      </ButtonRow>
    </>
  );
}

/** Shows why no set resulted, an answer, or the question whether to finish. */
export function NoticeView({ notice: { code, transcript, text } }) {
  const { openSheet } = useOverlay();
  const { dismissVoiceSheet } = useActions();
  const { icon, tone = 'warning', title = text, offersExamples } = MESSAGES[code];
  const message = code === 'finish' ? text : MESSAGES[code].message;
  useAnnouncement([title, message].filter(Boolean).join('\n'));

  return (
    <Sheet
      onDismiss={dismissVoiceSheet}
      footer={code === 'finish' ? <FinishButtons /> : <RecoveryButtons code={code} />}
    >
      <QuotedTranscript transcript={transcript} />
      <EmptyState icon={icon} tone={tone} title={title} message={message} style={styles.message} />
      {offersExamples && (
        <Button
          label="What can I say?"
          variant="text"
          onPress={() => openSheet(PhraseExamplesSheet)}
          style={styles.examples}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.md, paddingVertical: SPACING.sm },
  examples: { marginTop: -SPACING.lg },
});
