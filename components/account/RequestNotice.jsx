import { Notice } from '../ui/Notice';
import { useAnnouncement } from '../ui/useAnnouncement';

const SLOW_REQUEST_MESSAGE = 'Still working. You can go back and keep logging.';

/** Shows the failure or the slowness of a `request` from useCloudRequest. */
export function RequestNotice({ request }) {
  useAnnouncement(request.isSlow ? SLOW_REQUEST_MESSAGE : null);
  if (request.errors.request) return <Notice tone="danger" message={request.errors.request} />;
  if (!request.isSlow) return null;
  return <Notice icon="hourglass" message={SLOW_REQUEST_MESSAGE} />;
}
