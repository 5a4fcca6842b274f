import { formatFullDay } from '@towfolk/domain/format';
import { SERVICE_KIND_NAMES } from '@towfolk/domain/maintenance';
import { DayBox } from '../../components/calendar';
import { CheckRow, ChipChoice, Field, optionsOf, SubmitFooter } from '../../components/form';
import { Screen } from '../../components/layout';
import { Button, RowGroup } from '../../components/ui';
import { useServiceItemForm } from './useServiceItemForm';

const KIND_OPTIONS = optionsOf(SERVICE_KIND_NAMES);
const STATUS_OPTIONS = [
  { value: true, label: 'Done' },
  { value: false, label: 'Still to do' },
];

export function ServiceItemForm({ listing, item }) {
  const { form, isDone, nextDueOn, isDeleting, confirmDeletion } = useServiceItemForm(
    listing,
    item,
  );
  return (
    <Screen
      title={item.isNew ? 'Log a service' : 'Service'}
      closes
      footer={<SubmitFooter title="Save" busy={form.busy} onPress={form.submit} />}
    >
      <Field form={form} name="kind" as={ChipChoice} label="Kind" options={KIND_OPTIONS} />
      <Field form={form} name="description" label="Details" optional />
      <Field form={form} name="costCents" label="Cost" optional prefix="$" inputMode="decimal" />
      <Field form={form} name="isDone" as={ChipChoice} label="Status" options={STATUS_OPTIONS} />
      {isDone && (
        <Field form={form} name="doneOn" as={DayBox} label="Done on" max={listing.today} />
      )}
      {nextDueOn && (
        <RowGroup>
          <Field
            form={form}
            name="remindsAgain"
            as={CheckRow}
            label="Remind me next time"
            detail={`Due ${formatFullDay(nextDueOn)}`}
          />
        </RowGroup>
      )}
      {!item.isNew && (
        <Button kind="danger" title="Delete entry" busy={isDeleting} onPress={confirmDeletion} />
      )}
    </Screen>
  );
}
