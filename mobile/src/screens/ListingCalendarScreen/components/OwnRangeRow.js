import { MAX_BLOCK_NOTE } from '@towfolk/domain/listings';
import { useState } from 'react';
import { Field, SubmitFooter } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { ListRow } from '../../../components/ui';
import { useBlockNoteForm } from '../../../hooks/useOwnListing';

/** Days that the host blocked, with a sheet for their note. Closing the sheet keeps the typed text. */
export function OwnRangeRow({ listingId, title, range: { firstDay, lastDay, note, source } }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useBlockNoteForm(listingId, { firstDay, lastDay, note }, () => {
    form.reset(form.getValues());
    setIsOpen(false);
  });
  const { isDirty } = form.formState;

  function openSheet() {
    if (!isDirty) form.reset({ note });
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        title={title}
        detail={[note || 'Add a note', source && `also on ${source}`].filter(Boolean).join(' · ')}
        onPress={openSheet}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Blocked ${title}`}
        footer={<SubmitFooter title="Save note" busy={form.busy} onPress={form.submit} />}
      >
        <Field
          form={form}
          name="note"
          label="Note"
          hint="Only you see it."
          limit={MAX_BLOCK_NOTE}
        />
      </Sheet>
    </>
  );
}
