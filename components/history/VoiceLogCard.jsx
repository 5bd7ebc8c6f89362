import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { canLogVoiceLog } from '../../domain/history/describeVoiceLog';
import { selectParsedLines } from '../../store/history/voiceLogSelectors';
import { toLocalTime } from '../../utils/calendar';
import { formatTimeOfDay } from '../../utils/formatDate';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { VoiceLogMenuSheet } from './VoiceLogMenuSheet';

const STATUS_PILLS = {
  confirmed: { label: 'Logged', icon: 'checkmark', tone: 'success' },
  parsed: { label: 'Not confirmed', icon: 'time-outline', tone: 'neutral' },
  discarded: { label: 'Discarded', icon: 'close', tone: 'neutral' },
  failed: { label: 'Not understood', icon: 'help', tone: 'warning' },
};

/** What was heard, what it became, and whether it was logged. */
export const VoiceLogCard = memo(function VoiceLogCard({ voiceLog }) {
  const { openVoiceLogPreview } = useActions();
  const parsedLines = useAppState(selectParsedLines, voiceLog);
  const { openSheet } = useOverlay();
  const time = formatTimeOfDay(toLocalTime(voiceLog.createdAt));
  const transcript = voiceLog.transcript.trim();
  const heardText = transcript ? `“${transcript}”` : 'Nothing was heard';

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <Pill {...STATUS_PILLS[voiceLog.status]} style={styles.status} />
        <Text variant="caption" color="muted" align="right" style={styles.time}>
          {time}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for the entry at ${time}`}
          variant="plain"
          onPress={() => openSheet(VoiceLogMenuSheet, { voiceLog, title: heardText })}
        />
      </View>
      <View style={styles.body}>
        <View accessible style={styles.texts}>
          <Text color="muted">{heardText}</Text>
          {parsedLines.map((line, index) => (
            <Text key={index} variant="label">
              {line}
            </Text>
          ))}
        </View>
        {canLogVoiceLog(voiceLog) && (
          <Button
            variant="secondary"
            isCompact
            label="Log it"
            accessibilityHint={heardText}
            onPress={() => openVoiceLogPreview(voiceLog)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingTop: SPACING.xxs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  status: { flexShrink: 1 },
  time: { flexGrow: 1 },
  body: {
    flexDirection: 'row',
    // The button moves below a text that needs the full width.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
