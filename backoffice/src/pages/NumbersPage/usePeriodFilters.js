import { addDays, dayIn } from '@towfolk/domain/dates';
import { DEFAULT_WEEK_COUNT, figuresQuerySchema, getWeekStart } from '@towfolk/domain/figures';
import { getDeviceTimeZone } from '@towfolk/domain/format';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useNow } from '../../stores/clock';

/** The period and city in the page's address. An invalid address gives the default period. */
export function usePeriodFilters() {
  const [filters, changeFilters] = useAddressFilters();
  const today = dayIn(useNow(), getDeviceTimeZone());
  const defaults = { lastDay: today, weekCount: DEFAULT_WEEK_COUNT };
  const { city, ...period } = figuresQuerySchema.catch(defaults).parse({ ...defaults, ...filters });

  function shiftPeriod(periodCount) {
    const lastDay = addDays(period.lastDay, 7 * period.weekCount * periodCount);
    changeFilters({ lastDay: lastDay < today ? lastDay : '' });
  }

  return {
    city,
    period,
    isCurrent: period.lastDay >= getWeekStart(today),
    shiftPeriod,
    changeFilters,
  };
}
