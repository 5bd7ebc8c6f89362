// Bluetooth speakers lag behind the synthesiser's end event; the utterance then takes up to 2.5 s
// to end.
const ECHO_WINDOW_MS = 4000;

// Recognisers abbreviate the unit names that the app speaks in full.
function normalizeText(text) {
  const words = text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(pounds?|lbs)\b/g, 'lb')
    .replace(/\b(kilos?|kgs)\b/g, 'kg');
  return ` ${words.trim()}`;
}

/**
 * Whether `transcript` is the end of `lastAnnouncement`, `{ text, endedAt }`, heard again. Only the
 * read-back of the pending set ends like a spoken set, so no other set is taken for an echo.
 */
export function isEcho(transcript, lastAnnouncement, now) {
  if (!lastAnnouncement || now - lastAnnouncement.endedAt > ECHO_WINDOW_MS) return false;
  return normalizeText(lastAnnouncement.text).endsWith(normalizeText(transcript));
}
