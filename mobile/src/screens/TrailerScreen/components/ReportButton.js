import { useState } from 'react';
import { ReportSheet } from '../../../components/safety/ReportSheet';
import { IconButton } from '../../../components/ui';
import { useOnceSignedIn } from '../../../hooks/useOnceSignedIn';

export function ReportButton({ listingId }) {
  const onceSignedIn = useOnceSignedIn();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Report this listing"
        icon="flag-outline"
        color="muted"
        onPress={() => onceSignedIn(() => setOpen(true))}
      />
      <ReportSheet open={open} onClose={() => setOpen(false)} listingId={listingId} />
    </>
  );
}
