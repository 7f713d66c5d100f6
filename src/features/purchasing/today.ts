import { formatISO } from 'date-fns/formatISO';

import type { CalendarDate } from '@/core/purchasing/terms';
import { useApp } from '@/features/shared/contexts';

export function calendarDateOf(moment: Date | string): CalendarDate {
  return formatISO(moment, { representation: 'date' });
}

export function useToday(): CalendarDate {
  return calendarDateOf(useApp().services.now());
}
