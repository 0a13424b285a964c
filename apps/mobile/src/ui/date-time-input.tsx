import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from './button';
import { Chip } from './chip';
import { MODE_ICONS, type DateTimeInputProps } from './date-time-props';
import { Sheet } from './sheet';
import { useTheme } from './theme';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The system dialog on Android; the system picker inside a sheet on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  displayText,
  min,
  max,
}: DateTimeInputProps) {
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);

  const parseValue = (text: string) => parseISO(mode === 'date' ? text : `2000-01-01T${text}`);
  const bounds = {
    minimumDate: min ? parseValue(min) : undefined,
    maximumDate: max ? parseValue(max) : undefined,
  };

  function commitDate(date: Date) {
    setDraft(null);
    onChange(lightFormat(date, FORMATS[mode]));
  }

  function openPicker() {
    const initialDate = value ? parseValue(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...bounds,
        mode,
        value: initialDate,
        is24Hour: true,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraft(initialDate);
    }
  }

  return (
    <>
      <Chip
        label={displayText}
        accessibilityLabel={`${label}: ${displayText}`}
        icon={MODE_ICONS[mode]}
        onPress={openPicker}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Confirmar" onPress={() => commitDate(draft)} />}
        >
          <DateTimePicker
            {...bounds}
            mode={mode}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale="pt-BR"
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(_event, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
