import { useState } from 'react';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { Button } from '../../../components/ui';
import { useOnceSignedIn } from '../../../hooks/useOnceSignedIn';

export function ReportButton({ listingId }) {
  const onceSignedIn = useOnceSignedIn();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        title="Report this listing"
        icon="flag-outline"
        kind="plain"
        compact
        onPress={() => onceSignedIn(() => setOpen(true))}
      />
      <ReportSheet open={open} onClose={() => setOpen(false)} listingId={listingId} />
    </>
  );
}
