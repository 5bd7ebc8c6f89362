// Hours have too many abbreviations to list (h, Std., u, t, ч), so they are the default.
const UNIT_SECONDS = [
  { pattern: /^(m|м|分|분|dk)/, seconds: 60 },
  { pattern: /^(s$|se|sn|с|秒|초)/, seconds: 1 },
  { pattern: /^(d|j$|tag|д)/, seconds: 86_400 },
  { pattern: /./, seconds: 3600 },
];

/** Parses "1h 5m", "44min", "1:05:00" or a number of seconds. Returns milliseconds, or null. */
export function parseDuration(text) {
  if (/^\d+([.,]0*)?$/.test(text)) return parseInt(text, 10) * 1000;

  const clock = /^(\d+):(\d\d)(?::(\d\d))?$/.exec(text);
  if (clock) return (clock[1] * 3600 + clock[2] * 60 + Number(clock[3] ?? 0)) * 1000;

  if (!/^(\d+\s*[^\d\s.,:-]+[\s.,]*)+$/.test(text)) return null;
  let totalSeconds = 0;
  for (const [, amount, unitName] of text.toLowerCase().matchAll(/(\d+)\s*([^\d\s.,]+)/g)) {
    totalSeconds += amount * UNIT_SECONDS.find(({ pattern }) => pattern.test(unitName)).seconds;
  }
  return totalSeconds * 1000;
}
