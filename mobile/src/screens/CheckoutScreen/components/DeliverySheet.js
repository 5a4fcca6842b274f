import { describeDelivery, splitAddressZip } from '@towfolk/domain/delivery';
import { Field, SubmitFooter } from '../../../components/form';
import { Sheet } from '../../../components/layout';
import { IconLine } from '../../../components/ui';

export function DeliverySheet({ checkout: { listing, delivery, isPickingDates } }) {
  const { form } = delivery;

  // A pasted or autofilled address brings its own ZIP code.
  function changeAddress(text) {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    const { address, zip } = splitAddressZip(text);
    form.setValue('deliveryAddress', text, options);
    if (address && zip) form.setValue('deliveryZip', zip, options);
  }

  return (
    <Sheet
      open={delivery.isSheetOpen && !isPickingDates}
      onClose={delivery.closeSheet}
      title="Where should it go?"
      footer={<SubmitFooter title="Add delivery" busy={form.busy} onPress={form.submit} />}
    >
      <Field
        form={form}
        name="deliveryAddress"
        label="Street address"
        hint="The host sees it only after accepting."
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        onChange={changeAddress}
      />
      <Field
        form={form}
        name="deliveryZip"
        label="ZIP code"
        autoComplete="postal-code"
        inputMode="numeric"
        onSubmitEditing={form.submit}
      />
      <IconLine icon="car-outline">
        {`${describeDelivery(listing.delivery)}. That covers both drop-off and collection.`}
      </IconLine>
    </Sheet>
  );
}
