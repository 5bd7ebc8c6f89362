import { REQUEST_TIMEOUT_MS } from '../limits.js';

/** GETs `url`. `body` is null when the response is not JSON, as with a gateway's error page. */
export async function fetchJson(url, headers) {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  return { status: response.status, body: await response.json().catch(() => null) };
}
