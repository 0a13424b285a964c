import type { LocalDate } from '@diario/core/rules/dates';
import { formatCount } from '@diario/core/rules/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MonthGrid } from './month-grid';

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface YearCalendarProps {
  trainedDates: ReadonlySet<LocalDate>;
  firstYear: number;
  initialYear: number;
  today: LocalDate;
}

export function YearCalendar({ trainedDates, firstYear, initialYear, today }: YearCalendarProps) {
  const currentYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(initialYear);
  const dayCount = [...trainedDates].filter((date) => date.startsWith(String(year))).length;

  return (
    <Card>
      <Row>
        <IconButton
          label="Ano anterior"
          icon={ChevronLeft}
          disabled={year <= firstYear}
          onPress={() => setYear(year - 1)}
        />
        <Column fill align="center" aria-live="polite">
          <Text variant="heading" headingLevel={2}>
            {year}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            align="center"
          >{`${formatCount(dayCount, 'dia')} de treino`}</Text>
        </Column>
        <IconButton
          label="Próximo ano"
          icon={ChevronRight}
          disabled={year >= currentYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Row wrap justify="space-between" align="flex-start">
        {MONTHS.map((month) => (
          <MonthGrid
            key={month}
            firstDate={`${year}-${month}-01`}
            trainedDates={trainedDates}
            today={today}
          />
        ))}
      </Row>
    </Card>
  );
}
