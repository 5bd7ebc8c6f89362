import { formatTimer } from '../../utils/formatDate';
import { Text } from '../ui/Text';
import { useCurrentTime } from './useCurrentTime';

/** A running timer. Other props go to Text. */
export function ElapsedTime({ startedAt, ...props }) {
  const now = useCurrentTime(startedAt);
  return (
    <Text isTabular {...props}>
      {formatTimer(now - startedAt)}
    </Text>
  );
}
