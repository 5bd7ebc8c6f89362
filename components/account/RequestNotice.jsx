import { Notice } from '../ui/Notice';

/** Shows the failure or the slowness of a `request` from useCloudRequest. */
export function RequestNotice({ request }) {
  if (request.errors.request) return <Notice tone="danger" message={request.errors.request} />;
  if (!request.isSlow) return null;
  return <Notice icon="hourglass" message="Still working. You can go back and keep logging." />;
}
