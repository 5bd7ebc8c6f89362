import { Text } from '../../ui/Text';

export function QuotedTranscript({ transcript, align = 'center' }) {
  if (!transcript) return null;
  return (
    <Text variant="caption" color="muted" align={align} numberOfLines={3}>
      {`“${transcript}”`}
    </Text>
  );
}
