// In points. Android takes the margin from the style sheet, and iOS from the print options.
const PAGE_MARGIN = 40;
const US_LETTER = { width: 612, height: 792, margin: PAGE_MARGIN };
const A4 = { width: 595, height: 842, margin: PAGE_MARGIN };

/** A region that weighs in pounds prints on US Letter. */
export function getReportPage(regionUnit) {
  return regionUnit === 'lb' ? US_LETTER : A4;
}

// The light theme's colours. Layout uses tables and blocks, which both web views paginate well.
export const REPORT_STYLES = `
@page { margin: ${PAGE_MARGIN}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #1c1c1e; font: 9.5pt/1.4 -apple-system, Inter, Roboto, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
h1, h2, h3, p { margin: 0; }
h1 { font-size: 26pt; line-height: 1.15; letter-spacing: -0.5pt; }
h2, th, .overline { color: #62666d; font-size: 7.5pt; font-weight: 600; letter-spacing: 0.7pt;
  text-transform: uppercase; }
h2 { margin: 20pt 0 6pt; }
h3 { font-size: 11pt; }
section, tr { break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3pt 0; text-align: left; vertical-align: baseline; }
td { border-top: 0.5pt solid #e0e1e6; }
.muted { color: #62666d; font-weight: 400; }
.number { text-align: right; }
.strong { font-weight: 600; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
.spread > :last-child:not(:first-child) { flex-shrink: 0; }
.brand { color: #0a66d6; font-size: 12pt; font-weight: 700; }
.masthead { margin-bottom: 18pt; padding-bottom: 8pt; border-bottom: 1.5pt solid #0a66d6; }
.stats { display: flex; gap: 8pt; margin-top: 14pt; }
.stats div { flex: 1; padding: 9pt 12pt; border-radius: 8pt; background: #f2f2f7; }
.stats b { display: block; font-size: 15pt; white-space: nowrap; }
.pill { margin-left: 4pt; padding: 1pt 5pt; border-radius: 8pt; background: #e2edfa;
  color: #0a5cc0; font-size: 7.5pt; font-weight: 700; white-space: nowrap; }
.note { margin: 4pt 0; padding-left: 8pt; border-left: 2pt solid #e0e1e6; color: #62666d;
  white-space: pre-line; }
.chart { display: flex; align-items: flex-end; justify-content: center; gap: 5pt;
  color: #62666d; font-size: 7pt; text-align: center; white-space: nowrap; }
.chart > div { flex: 1; min-width: 0; max-width: 60pt; }
.bar { margin: 2pt 0 3pt; min-height: 1pt; border-radius: 3pt 3pt 0 0; background: #0a66d6; }
.month { margin-bottom: 8pt; padding: 10pt 0 4pt; border-bottom: 1.5pt solid #1c1c1e; }
.month b { font-size: 15pt; }
.workout { padding-bottom: 12pt; }
.workout table { margin-top: 3pt; }
.workout td { padding: 2pt 0; font-size: 9pt; }
.workout .name { width: 28%; padding-right: 8pt; }
.workout .number { width: 11%; }
.set { display: inline-block; min-width: 20%; padding-right: 6pt; white-space: nowrap; }
.record { margin: 0 -3pt; padding: 0.5pt 3pt; border-radius: 4pt; background: #e2edfa; color: #0a5cc0; }
.exercises { margin: 0 -10pt; }
.exercise { padding: 18pt 10pt 0; }
.exercise.half { display: inline-block; width: 50%; vertical-align: top; }
.exercise table { margin-top: 2pt; table-layout: auto; white-space: nowrap; }
.warmup { color: #9a5b00; font-weight: 600; }
.legend { margin: 12pt 0; font-size: 8pt; }
`;
