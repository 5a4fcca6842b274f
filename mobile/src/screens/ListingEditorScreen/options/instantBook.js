import {
  INSTANT_CANCELLATION_DAYS,
  INSTANT_CANCELLATION_LIMIT,
  INSTANT_NOTICE_HOURS,
} from '@towfolk/domain/trips';
import { SwitchRow } from '../../../components/form';
import { ListRow, RowGroup, Section } from '../../../components/ui';

const EXCEPTIONS = [
  {
    icon: 'time-outline',
    title: 'Short notice',
    detail: `The pickup is less than ${INSTANT_NOTICE_HOURS} hours away.`,
  },
  { icon: 'car-outline', title: 'A delivery', detail: 'The renter asks you to bring it.' },
  {
    icon: 'alert-circle-outline',
    title: 'An overdue trailer',
    detail: 'It isn’t back from its last trip.',
  },
  {
    icon: 'sync-outline',
    title: 'A calendar that isn’t syncing',
    detail: 'Another site may have booked those days.',
  },
  {
    icon: 'person-outline',
    title: 'A renter who often cancels',
    detail: `They cancelled ${INSTANT_CANCELLATION_LIMIT} instant bookings in ${INSTANT_CANCELLATION_DAYS} days.`,
  },
];

function InstantBookFields({ form }) {
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="flash-outline"
          label="Accept bookings for me"
          detail="Keep your calendar up to date."
          value={form.values.instantBook}
          onChange={(isOn) => form.change({ instantBook: isOn })}
        />
      </RowGroup>
      <Section title="When we still ask you first">
        <RowGroup>
          {EXCEPTIONS.map((exception) => (
            <ListRow key={exception.title} {...exception} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export const instantBook = {
  group: 'handover',
  rank: 10,
  name: 'Instant book',
  icon: 'flash-outline',
  lead: 'Verified renters book and pay without waiting for your answer, and your trailer gets the Instant badge in search.',
  fields: ['instantBook'],
  summarize: ({ values }) => (values.instantBook ? 'On' : 'Off · You answer each request'),
  Fields: InstantBookFields,
};
