import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { CalendarDate } from '@/core/purchasing/terms';
import { useLocale } from '@/features/shared/contexts';
import { quoteText } from '@/i18n/text/quotes';
import { DateInput } from '@/platform/DateInput';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/choices';
import { Inset, Row } from '@/ui/layout';
import { rowStyles } from '@/ui/rows';
import { Text } from '@/ui/Text';
import { FieldError } from '@/ui/TextField';
import { useLook, usePalette } from '@/ui/theme';

import { calendarDateOf, useToday } from './today';

export interface DateFieldProps {
  label: string;
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
  /** While it is empty, one tap sets it to any of these many days from today; the picker then changes it. */
  daysAhead: readonly number[];
  error?: string;
}

export function DateField({ label, value, onChange, daysAhead, error }: DateFieldProps): ReactElement {
  const { t, date, language } = useLocale();
  const { scheme } = useLook();
  const { accent } = usePalette();
  const today = useToday();
  const shortcuts = daysAhead.map((count) => (
    <Chip
      key={count}
      label={count === 0 ? t(quoteText.today) : t(quoteText.days, { count })}
      onPress={() => onChange(calendarDateOf(addDays(parseISO(today), count)))}
    />
  ));
  return (
    <Inset paddingVertical="$s" gap="$xs">
      <Row flexWrap="wrap" role="group" aria-label={label}>
        <Text style={rowStyles.label}>{label}</Text>
        {value === null ? (
          <Row flexWrap="wrap" flexShrink={1}>
            {shortcuts}
          </Row>
        ) : (
          <Row gap={0}>
            <DateInput {...{ label, value, onChange, language, scheme }} text={date(value)} colour={accent} />
            <IconButton
              label={t(quoteText.clearDate, { field: label })}
              icon={X}
              colour="muted"
              onPress={() => onChange(null)}
            />
          </Row>
        )}
      </Row>
      {!!error && <FieldError message={error} />}
    </Inset>
  );
}
