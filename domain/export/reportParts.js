import { formatFullDay } from '../../utils/formatDayRange';
import { markup } from './markup';
import { REPORT_STYLES } from './reportStyles';

export function renderNote({ note }) {
  return note ? markup`<p class="note">${note}</p>` : null;
}

/** Returns the whole document. `stats` is `[{ label, value }]`. */
export function renderPage({ overline, title, stats, today, body }) {
  const tiles = stats.map(
    ({ label, value }) => markup`<div><b>${value}</b><span class="muted">${label}</span></div>`,
  );
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Repcall</title>
<style>${{ markup: REPORT_STYLES }}</style>
</head>
<body>
<div class="masthead spread">
<span class="brand">Repcall</span><span class="muted">Exported ${formatFullDay(today)}</span>
</div>
<p class="overline">${overline}</p>
<h1>${title}</h1>
<div class="stats">${tiles}</div>
${body}
</body>
</html>`.markup;
}
