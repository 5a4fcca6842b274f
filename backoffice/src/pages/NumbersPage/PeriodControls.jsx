import { Button, NativeSelect } from '@mantine/core';
import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import { DEFAULT_WEEK_COUNT, MAX_WEEK_COUNT } from '@towfolk/domain/figures';
import { formatCount } from '@towfolk/domain/format';

const WEEK_COUNTS = [4, DEFAULT_WEEK_COUNT, 26, MAX_WEEK_COUNT];

export function PeriodControls({ filters: { period, isCurrent, shiftPeriod, changeFilters } }) {
  const options = [...new Set([...WEEK_COUNTS, period.weekCount])].map((weekCount) => ({
    value: String(weekCount),
    label: formatCount(weekCount, 'week'),
  }));
  return (
    <>
      <Button.Group>
        <Button variant="default" px="sm" aria-label="Earlier" onClick={() => shiftPeriod(-1)}>
          <IconChevronLeft size={18} />
        </Button>
        <Button
          variant="default"
          px="sm"
          aria-label="Later"
          disabled={isCurrent}
          onClick={() => shiftPeriod(1)}
        >
          <IconChevronRight size={18} />
        </Button>
      </Button.Group>
      <NativeSelect
        aria-label="Period"
        data={options}
        value={String(period.weekCount)}
        onChange={({ target }) => changeFilters({ weekCount: target.value })}
      />
    </>
  );
}
