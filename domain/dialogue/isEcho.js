// Bluetooth speakers lag behind the synthesiser's end event; the utterance then takes up to 2.5 s
// to end.
const ECHO_WINDOW_MS = 4000;

function normalizeText(text) {
  return ` ${text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()}`;
}

/** Whether `transcript` is the end of `lastAnnouncement`, `{ text, endedAt }`, heard again. */
export function isEcho(transcript, lastAnnouncement, now) {
  if (!lastAnnouncement || now - lastAnnouncement.endedAt > ECHO_WINDOW_MS) return false;
  return normalizeText(lastAnnouncement.text).endsWith(normalizeText(transcript));
}
