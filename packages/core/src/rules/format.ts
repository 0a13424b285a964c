import { format } from 'date-fns/format';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, countMonthsBetween, getWeekday, type LocalDate } from './dates';

const WEEKDAY_NAMES = ['Segunda', 'Terça', 'Quarta', 'Quinta', 'Sexta', 'Sábado', 'Domingo'];

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `pattern` uses the tokens of date-fns. */
export function formatDate(date: LocalDate, pattern = 'dd/MM/yyyy'): string {
  return format(parseISO(date), pattern, { locale: ptBR });
}

/** "Quinta-feira, 7 de janeiro" */
export function formatLongDate(date: LocalDate): string {
  return capitalizeText(formatDate(date, "EEEE, d 'de' MMMM"));
}

/** "Janeiro de 2027" */
export function formatMonth(date: LocalDate): string {
  return capitalizeText(formatDate(date, "MMMM 'de' yyyy"));
}

/** "Segunda" for 1. */
export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** "Seg" for 1. */
export function formatShortWeekday(weekday: number): string {
  return formatWeekday(weekday).slice(0, 3);
}

/** "Hoje", "Ontem", "Amanhã", "Ter, 15/12" within the year, otherwise "15/12/2025". */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) return 'Hoje';
  if (ageInDays === 1) return 'Ontem';
  if (ageInDays === -1) return 'Amanhã';
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
  return `${formatShortWeekday(getWeekday(date))}, ${formatDate(date, 'dd/MM')}`;
}

/** "45 min", "1h", "1h30" */
export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return `${formatNumber(hours)}h${minutes === 0 ? '' : String(minutes).padStart(2, '0')}`;
}

// On Hermes, `toLocaleString` would create a native formatter at every call.
const numberFormat = new Intl.NumberFormat('pt-BR');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 treino", "0 treinos", "1.200 treinos" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "12 dias", "4 meses", "2 anos e 3 meses" */
export function formatTimeSpan(from: LocalDate, to: LocalDate): string {
  // At noon, because daylight saving can skip midnight.
  const monthCount = countMonthsBetween(from, to);
  if (monthCount < 1) return formatCount(Math.max(countDaysBetween(from, to), 0), 'dia');
  const years = monthCount >= 12 && formatCount(Math.floor(monthCount / 12), 'ano');
  const months = monthCount % 12 > 0 && formatCount(monthCount % 12, 'mês', 'meses');
  return [years, months].filter(Boolean).join(' e ');
}
