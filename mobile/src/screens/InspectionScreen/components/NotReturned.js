import { formatMoment } from '@towfolk/domain/format';
import { MAX_INSPECTION_NOTES } from '@towfolk/domain/inspections';
import { useState } from 'react';
import { Field, SubmitFooter } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { Button, Notice, Row, Section, Text } from '../../../components/ui';
import { useNotReturnedForm } from '../../../hooks/useSupportObjections';
import { Addenda } from './Addenda';
import { ChecklistReport } from './Checklist';
import { History } from './History';
import { nameParty } from './nameParty';
import { PartyNotes } from './PartyNotes';
import { PhotoThumbnails } from './PhotoThumbnails';

export function NotReturnedButton({ booking, inspection }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useNotReturnedForm(inspection.id, () => setIsOpen(false));
  return (
    <>
      <Button
        title="It isn’t back"
        icon="alert-circle-outline"
        kind="secondary"
        compact
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your trailer isn’t back?"
        footer={
          <SubmitFooter title="Tell support" kind="danger" busy={form.busy} onPress={form.submit} />
        }
      >
        <Text color="muted">
          {`This return is set aside and the trip stays open. We tell ${booking.otherPerson.name} and open a support ticket for you.`}
        </Text>
        <Field
          form={form}
          name="text"
          label="What did you find?"
          optional
          multiline
          limit={MAX_INSPECTION_NOTES}
        />
      </Sheet>
    </>
  );
}

/** The returns that the host answered with "It isn't back". They stay readable. */
export function SetAsideNotice({ booking, handover: { setAside, inspection, isOpen } }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (setAside.length === 0) return null;
  const setAsideAt = formatMoment(setAside.at(-1).setAsideAt, booking.timeZone);
  const awaitsRecord = isOpen && !inspection;
  const nextStep = awaitsRecord ? ' Record the return again once it is.' : '';
  return (
    <>
      <Notice
        tone={awaitsRecord ? 'brand' : 'neutral'}
        title="An earlier return was set aside"
        message={`${nameParty('owner', booking)} said on ${setAsideAt} that the trailer wasn’t back.${nextStep}`}
      >
        <Row>
          <Button
            kind="link"
            compact
            title="View that record"
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      </Notice>
      <Sheet open={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Set aside">
        {setAside.map((record) => (
          <Section
            key={record.id}
            title="Return inspection"
            hint={formatMoment(record.createdAt, booking.timeZone)}
          >
            <PartyNotes booking={booking} inspection={record} />
            <PhotoThumbnails photos={record.photos} kind={record.kind} />
            <ChecklistReport booking={booking} checklist={record.checklist} />
            <Addenda booking={booking} kind={record.kind} addenda={record.addenda} />
            <History booking={booking} inspection={record} />
          </Section>
        ))}
      </Sheet>
    </>
  );
}
