import { MINUTES_PER_DAY } from '../clock';
import { findNumber, normalizeCell } from './cell-text';

export interface TimeOfDay {
  minuteOfDay: number;
  /** The offset from UTC, where the cell states one. */
  offsetMin?: number;
}

/** "1:30" is more likely a duration than a class at half past one in the morning. */
const EARLIEST_CLASS_MINUTE = 5 * 60;
/** After a date, "23:00-00:30" is a range, and "23:00-03:00" is a time with an offset. */
const LATEST_END_MINUTE = 60;

const CLOCK = String.raw`(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:[.,]\d+)?| ?h|min)?|h(?:r?s)?|(?= ?[ap]\.?m))`;
const MERIDIEM = String.raw`(?: ?([ap])\.?m\.?)?`;
const OFFSET = String.raw` ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?`;
const RANGE = /^(.*\S)(?: ?[-→] ?| (?:as?|ate|to) )(.+)$/;
/** After a time in ISO 8601 or with seconds, "-08:00" is an offset and not the end of a range. */
const MACHINE_WRITTEN_TIME = /\dt|:\d\d:|utc|gmt/;
const TRAILING_TIME = new RegExp(`(?:^|[ t])${CLOCK}${MERIDIEM}${OFFSET}$`);

/** Splits normalized `text` into its trailing time of day, if it has one, and what comes before. */
function splitTrailingTime(text: string): { prefix: string; time?: TimeOfDay } {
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

/** Splits a date-time, which may end in a zone such as "(BRT)" or in a range such as "→ 20:30". */
export function splitDateTime(cell: string): {
  prefix: string;
  time?: TimeOfDay;
  endTime?: TimeOfDay;
} {
  const text = normalizeCell(cell)
    .replace(/\(((?:utc|gmt)[\d:+-]*)\)/g, '$1')
    .replace(/ \(([a-z]{2,3}t|hora(rio)? [a-z ]+)\)/g, '');
  const [arrowStart = '', arrowEnd = ''] = text.split(' → ');
  const arrowEndTime = splitTrailingTime(arrowEnd).time;
  if (arrowEndTime) return { ...splitTrailingTime(arrowStart), endTime: arrowEndTime };

  const [, startText = '', endText = ''] = RANGE.exec(text) ?? [];
  const start = splitTrailingTime(startText);
  const endTime = findBareTime(endText);
  const isRange =
    start.time &&
    endTime &&
    (endTime.minuteOfDay > start.time.minuteOfDay || endTime.minuteOfDay < LATEST_END_MINUTE) &&
    !MACHINE_WRITTEN_TIME.test(startText);
  return isRange ? { ...start, endTime } : splitTrailingTime(text);
}

/** Reads "19:00-20:30" and "das 19 às 21h". */
export function findTimeRange(cell: string): { start: TimeOfDay; end: TimeOfDay } | undefined {
  const [, startText = '', endText = ''] =
    RANGE.exec(normalizeCell(cell).replace(/^das? /, '')) ?? [];
  const start = findBareTime(startText) ?? findNumericTime(startText);
  const end = findBareTime(endText);
  return start && end && { start, end };
}

/** Reads "19:30", "19h30", "7:30 PM", the start of a range and the time of a date-time. */
export function findTimeOfDay(cell: string): TimeOfDay | undefined {
  return findTimeRange(cell)?.start ?? splitDateTime(cell).time;
}

/** Also reads a bare number, which is a time only in a column that is known to hold times. */
export function findColumnTime(cell: string): TimeOfDay | undefined {
  if (!cell) return;
  return findTimeOfDay(cell) ?? findNumericTime(cell);
}

export function isClassTime(time?: TimeOfDay): boolean {
  return (time?.minuteOfDay ?? 0) >= EARLIEST_CLASS_MINUTE;
}
