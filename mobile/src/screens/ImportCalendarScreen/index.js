import { useState } from 'react';
import { Field, SubmitFooter } from '../../components/form';
import { Screen, useGoBack } from '../../components/layout';
import { ListRow, Notice, RowGroup, Section } from '../../components/ui';
import { useCalendarImportForm } from '../../hooks/useCalendarSync';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { newId } from '../../services/ids';

const LINK_LOCATIONS = [
  {
    icon: 'globe-outline',
    title: 'A rental site',
    detail: 'In its calendar settings, look for Export or iCal.',
  },
  {
    icon: 'logo-google',
    title: 'Google Calendar',
    detail: 'In the calendar’s settings, copy the secret address in iCal format.',
  },
  { icon: 'logo-apple', title: 'iCloud', detail: 'Turn on Public Calendar, then share its link.' },
  {
    icon: 'logo-microsoft',
    title: 'Outlook',
    detail: 'Publish the calendar, then copy its ICS link.',
  },
];

export function ImportCalendarScreen({ route }) {
  const goBack = useGoBack();
  const [id] = useState(newId);
  const form = useCalendarImportForm(route.params.listingId, id, () => {
    allowLeaving();
    goBack();
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title="Import a calendar"
      closes
      footer={<SubmitFooter title="Import" busy={form.busy} onPress={form.submit} />}
    >
      {form.error && !form.error.fields?.url && <Notice tone="bad" message={form.error.message} />}
      <Field
        form={form}
        name="url"
        label="Calendar link"
        hint="Every event in it blocks this trailer for the day."
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field
        form={form}
        name="name"
        label="Name"
        optional
        hint="Shown beside the days it blocks."
      />
      <Section title="Where to find the link">
        <RowGroup>
          {LINK_LOCATIONS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
