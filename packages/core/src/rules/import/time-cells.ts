import { normalizeCell } from './cell-text';

export interface TimeOfDay {
  minuteOfDay: number;
  /** The offset from UTC, where the cell states one. */
  offsetMin?: number;
}

/** "1:30" is more likely a duration than a class at half past one in the morning. */
const EARLIEST_CLASS_MINUTE = 5 * 60;

const CLOCK = String.raw`(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:[.,]\d+)?| ?h|min)?|h(?:r?s)?|(?= ?[ap]\.?m))`;
const MERIDIEM = String.raw`(?: ?([ap])\.?m\.?)?`;
const OFFSET = String.raw` ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?`;
const RANGE_SEPARATOR = / ?- ?| (?:as?|ate|to) /;
const TRAILING_TIME = new RegExp(`(?:^|[ t])${CLOCK}${MERIDIEM}${OFFSET}$`);

/** Splits normalized `text` into its trailing time of day, if it has one, and what comes before. */
export function splitTrailingTime(text: string): { prefix: string; time?: TimeOfDay } {
  const match = TRAILING_TIME.exec(text);
  if (!match) return { prefix: text };
  const [, hours, minutes = 0, meridiem, utcMarker, sign, offsetHours = 0, offsetMinutes = 0] =
    match;
  // With no date before it, "19:00-20:30" is a time range and not a time with an offset.
  if (sign && match.index === 0) return { prefix: text };
  if (Number(hours) > 23 || Number(minutes) > 59) return { prefix: text };

  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const time: TimeOfDay = { minuteOfDay: hour * 60 + Number(minutes) };
  if (utcMarker ?? sign) {
    time.offsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  }
  return { prefix: text.slice(0, match.index), time };
}

/** Reads "19:00-20:30" and "das 19h às 21h". */
export function findTimeRange(cell: string): { start: TimeOfDay; end: TimeOfDay } | undefined {
  const parts = normalizeCell(cell)
    .replace(/^das? /, '')
    .split(RANGE_SEPARATOR);
  if (parts.length !== 2) return;
  const [start, end] = parts.map(splitTrailingTime).map(({ prefix, time }) => !prefix && time);
  return start && end ? { start, end } : undefined;
}

/** Reads "19:30", "19h30", "7:30 PM", the start of a range and the time of a date-time. */
export function findTimeOfDay(cell: string): TimeOfDay | undefined {
  return findTimeRange(cell)?.start ?? splitTrailingTime(normalizeCell(cell)).time;
}

export function isClassTime(cell: string): boolean {
  return (findTimeOfDay(cell)?.minuteOfDay ?? 0) >= EARLIEST_CLASS_MINUTE;
}
