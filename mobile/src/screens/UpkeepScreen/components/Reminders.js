import { useNavigation } from '@react-navigation/native';
import {
  describeDueDay,
  REMINDER_KIND_IDS,
  REMINDER_KINDS,
  SERVICE_KIND_NAMES,
  suggestNextDueDay,
} from '@towfolk/domain/maintenance';
import { useState } from 'react';
import { DayBox } from '../../../components/calendar';
import { Field, SubmitFooter } from '../../../components/form';
import { Loaded, Sheet } from '../../../components/layout';
import { IconDisc, ListRow, RowGroup, Section } from '../../../components/ui';
import { useDueDays, useReminderEditing } from '../../../hooks/useMaintenance';
import { SERVICE_ICONS } from '../serviceIcons';

const NOT_SET = { label: 'Set a date', tone: 'neutral' };

function ReminderRow({ listing: { id: listingId, today }, kind, dueOn }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { form, removal } = useReminderEditing(listingId, kind, () => setIsOpen(false));
  const { task, noticeDays } = REMINDER_KINDS[kind];
  const { label, tone } = dueOn ? describeDueDay({ kind, dueOn }, today) : NOT_SET;

  function openSheet() {
    form.reset({ dueOn: dueOn ?? suggestNextDueDay({ kind, doneOn: today }) });
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        leading={<IconDisc name={SERVICE_ICONS[kind]} tone={tone} size={36} />}
        title={SERVICE_KIND_NAMES[kind]}
        detail={label}
        onPress={openSheet}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={task}
        footer={<SubmitFooter title="Save reminder" busy={form.busy} onPress={form.submit} />}
      >
        <Field
          form={form}
          name="dueOn"
          as={DayBox}
          label="Due on"
          hint={`We remind you ${noticeDays} days before.`}
        />
        {dueOn ? (
          <RowGroup>
            <ListRow
              icon="checkmark-circle-outline"
              title="Log it as done"
              onPress={() => navigation.navigate('ServiceItem', { listingId, itemId: 'new', kind })}
            />
            <ListRow
              icon="notifications-off-outline"
              title="Turn off this reminder"
              trailing={null}
              disabled={removal.busy}
              onPress={removal.run}
            />
          </RowGroup>
        ) : null}
      </Sheet>
    </>
  );
}

export function Reminders({ listing }) {
  return (
    <Section title="Reminders">
      <Loaded query={useDueDays(listing.id)} skeleton={[190]}>
        {(dueDays) => (
          <RowGroup>
            {REMINDER_KIND_IDS.map((kind) => (
              <ReminderRow key={kind} listing={listing} kind={kind} dueOn={dueDays[kind]} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}
