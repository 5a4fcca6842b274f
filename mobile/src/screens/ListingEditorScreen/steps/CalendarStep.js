import { mergeDayChanges } from '@towfolk/domain/listings';
import { describeHandoverHours } from '@towfolk/domain/trips';
import { DayBlocker } from '../../../components/schedule/DayBlocker';
import { IconLine } from '../../../components/ui';

export function CalendarStep({ form }) {
  const change = (changes) => form.change({ days: mergeDayChanges(form.values.days, changes) });
  return (
    <>
      <DayBlocker schedule={form.schedule} onChange={change} />
      <IconLine icon="time-outline">
        {`Pickups and returns: ${describeHandoverHours(form.listing)}. You can change these hours after publishing.`}
      </IconLine>
    </>
  );
}
