import { MINUTES_PER_DAY } from '../clock';
import { findNumber, normalizeCell } from './cell-text';

export interface TimeOfDay {
  minuteOfDay: number;
  /** The offset from UTC, where the cell states one. */
  offsetMin?: number;
}

export interface TimeRange {
  start: TimeOfDay;
  end: TimeOfDay;
}

/** "1:30" is more likely a duration than a class at half past one in the morning. */
const EARLIEST_CLASS_MINUTE = 5 * 60;

const CLOCK = String.raw`(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:[.,]\d+)?| ?h|min)?|h(?:r?s)?|(?= ?[ap]\.?m))`;
const MERIDIEM = String.raw`(?: ?([ap])\.?m\.?)?`;
const OFFSET = String.raw` ?\(?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?\)?`;
const LOCAL_ZONE_NAME = String.raw`(?: \((?:brt|hora(?:rio)? [a-z ]+)\))?`;
const TRAILING_TIME = new RegExp(`(?:^|[ t])${CLOCK}${MERIDIEM}${OFFSET}${LOCAL_ZONE_NAME}$`);
/** Only programs write offsets. In a time that a person typed, "-08:30" is the end of a range. */
const MACHINE_WRITTEN_TIME = /^\d{4}-|:\d\d:|utc|gmt/;
const RANGE_SEPARATOR = / ?[-→] ?| (?:as?|ate|to) /;

/** Splits normalized `text` into its trailing time of day, if it has one, and what comes before. */
export function splitTrailingTime(text: string): { prefix: string; time?: TimeOfDay } {
  const match = TRAILING_TIME.exec(text);
  if (!match) return { prefix: text };
  const [, hours, minutes = 0, meridiem, utcMarker, sign, offsetHours = 0, offsetMinutes = 0] =
    match;
  if (sign && !MACHINE_WRITTEN_TIME.test(text)) return { prefix: text };
  if (Number(hours) > 23 || Number(minutes) > 59) return { prefix: text };

  const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours);
  const time: TimeOfDay = { minuteOfDay: hour * 60 + Number(minutes) };
  if (utcMarker ?? sign) {
    time.offsetMin = (sign === '-' ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  }
  return { prefix: text.slice(0, match.index), time };
}

/** Reads "19", "19,30" and 0,8125, which is how a spreadsheet stores 19:30. */
function findNumericTime(text: string): TimeOfDay | undefined {
  const value = findNumber(text);
  if (!value || value >= 24) return;
  if (value < 1) return { minuteOfDay: Math.round(value * MINUTES_PER_DAY) };
  const minutes = Math.round((value % 1) * 100);
  // "19,5" may be 19:30 or 19:50.
  return minutes < 50 ? { minuteOfDay: Math.trunc(value) * 60 + minutes } : undefined;
}

function findBareTime(text: string): TimeOfDay | undefined {
  const { prefix, time } = splitTrailingTime(text);
  return prefix ? undefined : time;
}

function parseTimeRange(text: string): TimeRange | undefined {
  const parts = text.replace(/^das? /, '').split(RANGE_SEPARATOR);
  if (parts.length !== 2) return;
  const [startText = '', endText = ''] = parts;
  const start = findBareTime(startText) ?? findNumericTime(startText);
  const end = findBareTime(endText);
  return start && end && { start, end };
}

/** Reads "19:00-20:30" and "das 19 às 21h". */
export function findTimeRange(cell: string): TimeRange | undefined {
  return parseTimeRange(normalizeCell(cell));
}

/** Reads "19:30", "19h30", "7:30 PM", the start of a range and the time of a date-time. */
export function findTimeOfDay(cell: string): TimeOfDay | undefined {
  const text = normalizeCell(cell);
  return parseTimeRange(text)?.start ?? splitTrailingTime(text).time;
}

/** Reads a time or a range in a column that is known to hold times, where a bare number is one too. */
export function parseTimeCell(cell: string): Partial<TimeRange> {
  if (!cell) return {};
  const text = normalizeCell(cell);
  return parseTimeRange(text) ?? { start: splitTrailingTime(text).time ?? findNumericTime(text) };
}

export function isClassTime(time?: TimeOfDay): boolean {
  return (time?.minuteOfDay ?? 0) >= EARLIEST_CLASS_MINUTE;
}
