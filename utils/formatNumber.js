const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

/** "12,930" or "62.5" */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** "9,850", "284k" or "1.2M" */
export function formatCompactNumber(value) {
  if (value >= 999_500) return `${formatNumber(Math.round(value / 100_000) / 10)}M`;
  if (value >= 100_000) return `${Math.round(value / 1000)}k`;
  return formatNumber(Math.round(value));
}

/** "1 set" or "1,200 sets" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
