import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_HISTORY_DAY_COUNT } from '../../constants/premium';
import { SPACING } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { createStartTimeDraft, parseStartTimeDraft } from '../../domain/history/startTimeDraft';
import { selectFirstVisibleDay } from '../../store/premium/premiumSelectors';
import { selectToday } from '../../store/workouts/workoutSelectors';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useAsyncAction } from '../ui/useAsyncAction';
import { DayPicker } from './DayPicker';

const PERIOD_OPTIONS = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
];

const ERROR_MESSAGES = {
  invalidHour: 'Enter an hour from 1 to 12.',
  invalidMinute: 'Enter minutes from 00 to 59.',
  futureTime: 'That’s in the future. Pick an earlier time.',
};

const FREE_TIER_HINT = `Older than ${FREE_HISTORY_DAY_COUNT} days needs Premium.`;

function TimeField(props) {
  return (
    <TextField
      inputMode="numeric"
      returnKeyType="done"
      maxLength={2}
      selectTextOnFocus
      style={styles.timeField}
      {...props}
    />
  );
}

/**
 * Asks for a workout's date and time, and closes once `onSubmit(localStartTime)` has resolved. The
 * free tier can pick only the days that it shows, so that no workout disappears.
 */
export function StartTimeSheet({ title, submitLabel, initialStartTime, onSubmit, onClose }) {
  const { clock, haptics } = useServices();
  const today = useAppState(selectToday);
  const firstVisibleDay = useAppState(selectFirstVisibleDay);
  const [draft, setDraft] = useState(() => createStartTimeDraft(initialStartTime));
  const [errorCode, setErrorCode] = useState(null);

  function changeDraft(changes) {
    setDraft({ ...draft, ...changes });
    setErrorCode(null);
  }

  function selectDay(day) {
    haptics.playSelection();
    changeDraft({ day });
  }

  const [submitDraft, isSubmitting] = useAsyncAction(async () => {
    const result = parseStartTimeDraft(draft, clock.now());
    if (result.errorCode) return setErrorCode(result.errorCode);
    await onSubmit(result.localStartTime);
    onClose();
  });

  const footer = (
    <>
      <View style={styles.timeRow}>
        <TimeField label="Hour" value={draft.hour} onChangeText={(hour) => changeDraft({ hour })} />
        <TimeField
          label="Minute"
          value={draft.minute}
          onChangeText={(minute) => changeDraft({ minute })}
        />
        <SegmentedControl
          label="AM or PM"
          options={PERIOD_OPTIONS}
          value={draft.period}
          onChange={(period) => changeDraft({ period })}
          style={styles.period}
        />
      </View>
      <FieldError message={ERROR_MESSAGES[errorCode]} />
      <Button label={submitLabel} onPress={submitDraft} isLoading={isSubmitting} />
    </>
  );

  return (
    <Sheet title={title} subtitle={firstVisibleDay && FREE_TIER_HINT} footer={footer}>
      <DayPicker day={draft.day} minDay={firstVisibleDay} maxDay={today} onChange={selectDay} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  timeRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  timeField: { flex: 1 },
  period: { flex: 1.6, minHeight: 49 },
});
