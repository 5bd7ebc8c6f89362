import { toLocalTime } from '../../utils/calendar';
import { findMonth } from './monthNames';
import { toLookupKey } from './nameKeys';

const YEAR_RANGE = { min: 1970, max: 2099 };
const TIME =
  /(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(z|[+-]\d\d:?\d\d)?/i;
const DOTTED_TIME = /(\s\d{1,2})\.(\d\d)$/;
// 3.8.2026, and Hevy's day, month and year with a Chinese, Japanese or Korean month: 3 8月 2026.
const DAY_FIRST_MARK = /\d\.\s?\d|\d \d+[月월]/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SECONDS_PER_DAY = 86_400;

/** Rewrites a spreadsheet's day number, such as 46083.71, in ISO 8601 without a zone. */
function expandSerialDate(text) {
  const seconds = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  return new Date(SERIAL_EPOCH_MS + seconds * 1000).toISOString().slice(0, 19);
}

function parseUtcOffsetMinutes(zone) {
  if (zone.length === 1) return 0;
  const minutes = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(-2));
  return zone[0] === '-' ? -minutes : minutes;
}

function parseTime(match) {
  if (!match) return { hour: 0, minute: 0, second: 0, utcOffsetMinutes: null };
  const [, hour, minute, second = 0, meridiem, zone] = match;
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  return {
    hour: meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour),
    minute: Number(minute),
    second: Number(second),
    utcOffsetMinutes: zone ? parseUtcOffsetMinutes(zone) : null,
  };
}

/** Returns `[year, month, day]`, or null. `dateOrder` decides only dates such as 03/04/2026. */
function parseCalendarDate(text, dateOrder) {
  const numbers = text.replace(COMPACT_DATE, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const isYearFirst = first?.length === 4;
  if (numbers.length === 3) {
    if (isYearFirst) return [first, second, third];
    const isDayFirst = DAY_FIRST_MARK.test(text) || dateOrder === 'dayFirst';
    return isDayFirst ? [third, second, first] : [third, first, second];
  }
  // The last match is the month, because a weekday before it can resemble one ("mar" for martes).
  const month = toLookupKey(text.replace(/\d+/g, ' '))
    .split(' ')
    .map(findMonth)
    .filter(Boolean)
    .pop();
  if (numbers.length !== 2 || !month) return null;
  return isYearFirst ? [first, month, second] : [second, month, first];
}

function expandYear(year) {
  if (year >= 100) return year;
  return year + (year >= 70 ? 1900 : 2000);
}

/**
 * Returns `{ timestamp, localTime }`, or null if `text` is not a valid date. A time without a zone
 * is local, and a date without a time starts at midnight.
 */
export function parseDate(text, dateOrder) {
  const spelling = SERIAL_DATE.test(text)
    ? expandSerialDate(text)
    : text.replace(DOTTED_TIME, '$1:$2');
  const timeMatch = TIME.exec(spelling);
  const dateText = timeMatch ? spelling.replace(timeMatch[0], ' ') : spelling;
  const calendarDate = parseCalendarDate(dateText, dateOrder)?.map(Number);
  if (!calendarDate) return null;

  const [writtenYear, month, day] = calendarDate;
  const year = expandYear(writtenYear);
  const { hour, minute, second, utcOffsetMinutes } = parseTime(timeMatch);
  const utcDate = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const hasOverflow =
    utcDate.getUTCMonth() !== month - 1 ||
    utcDate.getUTCDate() !== day ||
    utcDate.getUTCMinutes() !== minute;
  if (hasOverflow || year < YEAR_RANGE.min || year > YEAR_RANGE.max) return null;
  if (utcOffsetMinutes !== null) {
    const timestamp = utcDate.getTime() - utcOffsetMinutes * 60_000;
    return { timestamp, localTime: toLocalTime(timestamp) };
  }
  return {
    timestamp: new Date(year, month - 1, day, hour, minute, second).getTime(),
    // As written, also if this device's zone skips that hour for daylight saving: ids depend on it.
    localTime: utcDate.toISOString().slice(0, 16).replace('T', ' '),
  };
}

/**
 * Decides between day-first and month-first from all the dates of a file. Returns
 * `{ dateOrder, ambiguousText }`; `ambiguousText` is an example if the dates do not settle it.
 */
export function detectDateOrder(dateTexts) {
  const examples = { dayFirst: null, monthFirst: null, either: null };
  for (const text of dateTexts) {
    const match = /(?:^|\s)(\d\d?)[/-](\d\d?)[/-]\d/.exec(text);
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12 && second <= 12) examples.dayFirst ??= text;
    else if (second > 12 && first <= 12) examples.monthFirst ??= text;
    else if (first !== second) examples.either ??= text;
  }
  const provenOrders = ['dayFirst', 'monthFirst'].filter((dateOrder) => examples[dateOrder]);
  if (provenOrders.length === 1) return { dateOrder: provenOrders[0], ambiguousText: null };
  return { dateOrder: null, ambiguousText: examples.either ?? examples.dayFirst };
}
