import { useNavigation } from '@react-navigation/native';
import { MAX_NOTE_LENGTH } from '@towfolk/domain/trips';
import { useState } from 'react';
import { Field } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { Button, Text } from '../../../components/ui';
import { usePickupDenialForm } from '../../../hooks/useSupportObjections';

/** Takes the place of Cancel once the renter may have left with the trailer. */
export function DenyPickup({ booking, disabled }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const form = usePickupDenialForm(booking.id, close);
  return (
    <>
      <Button
        title="I didn’t take it"
        kind="danger"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={close}
        title="Didn’t take the trailer?"
        footer={<Button title="Send to support" busy={form.busy} onPress={form.submit} />}
      >
        <Text color="muted">
          {`It’s too late to cancel this trip yourself. We’ll tell ${booking.otherPerson.name} and an agent, who can cancel it and settle your refund.`}
        </Text>
        <Field
          form={form}
          name="reason"
          label="What happened?"
          optional
          multiline
          limit={MAX_NOTE_LENGTH}
        />
      </Sheet>
    </>
  );
}

export function DenialTicketButton({ conversationId }) {
  const navigation = useNavigation();
  return (
    <Button
      title="Open your ticket"
      icon="help-buoy-outline"
      kind="secondary"
      compact
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    />
  );
}
