import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** 'YYYY-MM-DD' for a date, 'HH:mm' for a time. */
  value: string | null | undefined;
  onChange: (value: string) => unknown;
  /** The chip's text, such as "Hoje". */
  displayText: string;
  /** Inclusive bounds, in the format of `value`. */
  min?: string;
  max?: string;
}

export const MODE_ICONS = { date: Calendar, time: Clock };
