import { useState } from 'react';
import { Platform } from 'react-native';
import { SubmitFooter } from '../../../components/form';
import { Button, ListRow, RowGroup, Section } from '../../../components/ui';
import { useViewer } from '../../../stores/session';
import { useReceiptDetails, useReceiptExport, useReceiptMail } from '../useReceipt';
import { DetailsSheet } from './DetailsSheet';

const EXPORT_BUTTON = Platform.select({
  web: { title: 'Download PDF', icon: 'download-outline' },
  default: { title: 'Save or share PDF', icon: 'share-outline' },
});

export function PdfButton({ bookingId, kind }) {
  const { run, busy } = useReceiptExport(bookingId);
  return <SubmitFooter {...EXPORT_BUTTON} kind={kind} busy={busy} onPress={run} />;
}

export function PdfRows({ bookingId }) {
  const email = useViewer()?.email;
  const { data: details } = useReceiptDetails(bookingId);
  const mail = useReceiptMail(bookingId);
  const [isEditing, setIsEditing] = useState(false);
  if (!details) return null;
  const summary = [details.companyName, details.jobReference].filter(Boolean).join(' · ');
  return (
    <Section title={`Receipt ${details.number}`}>
      <RowGroup>
        <ListRow
          icon="briefcase-outline"
          title="Company and job reference"
          detail={summary || 'Add them to the PDF'}
          onPress={() => setIsEditing(true)}
        />
        {email ? (
          <ListRow
            icon="mail-outline"
            title="E-mail me a copy"
            detail={email}
            trailing={
              <Button
                kind="secondary"
                compact
                title="Send"
                label="Send the receipt"
                busy={mail.busy}
                onPress={mail.run}
              />
            }
          />
        ) : null}
      </RowGroup>
      <DetailsSheet
        bookingId={bookingId}
        details={details}
        open={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </Section>
  );
}
