import { MAX_NOTE_LENGTH } from '@towfolk/domain/trips';
import { useState } from 'react';
import { Field } from '../../../components/form';
import { Column, ListRow } from '../../../components/ui';
import { useStyles } from '../CheckoutScreen.styles';

export function NoteRow({ checkout: { detailsForm } }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded) {
    return (
      <ListRow
        icon="chatbubble-outline"
        title="Add a note to the host"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Column style={styles.field}>
      <Field
        form={detailsForm}
        name="note"
        label="Note to the host"
        optional
        multiline
        autoFocus
        placeholder="What are you hauling, and how far?"
        hint="We hide phone numbers and e-mails."
        limit={MAX_NOTE_LENGTH}
      />
    </Column>
  );
}
