import { asTypedDollars } from '@towfolk/domain/input';
import { serviceItemFormSchema, suggestNextDueDay } from '@towfolk/domain/maintenance';
import { hostingKeys } from '../../api/keys';
import { deleteServiceItem, saveServiceItem } from '../../api/maintenance';
import { useGoBack } from '../../components/layout';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useDueDays } from '../../hooks/useMaintenance';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { confirm } from '../../stores/question';

const DELETE_QUESTION = {
  title: 'Delete this entry?',
  message: 'Its cost also leaves your earnings and your yearly statement.',
  confirmLabel: 'Delete for good',
  destructive: true,
};

export function useServiceItemForm(listing, item) {
  const goBack = useGoBack();
  const dueDays = useDueDays(listing.id).data;
  const actionOptions = {
    refreshes: [hostingKeys.subject],
    onSuccess() {
      allowLeaving();
      goBack();
    },
  };

  // Correcting or backfilling an old entry leaves the reminder alone.
  function getNextDueDay({ kind, isDone, doneOn }) {
    const isBeingFinished = isDone && (item.isNew || !item.doneOn);
    if (!isBeingFinished || !dueDays) return null;
    const nextDueOn = suggestNextDueDay({ kind, doneOn, dueOn: dueDays[kind] });
    return nextDueOn && nextDueOn > (dueDays[kind] ?? listing.today) ? nextDueOn : null;
  }

  const form = useSchemaForm(serviceItemFormSchema, {
    defaultValues: {
      kind: item.kind,
      description: item.description,
      costCents: asTypedDollars(item.costCents),
      isDone: Boolean(item.doneOn),
      doneOn: item.doneOn ?? listing.today,
      remindsAgain: true,
    },
    save({ isDone, remindsAgain, ...fields }) {
      const nextDueOn = remindsAgain && getNextDueDay({ ...fields, isDone });
      return saveServiceItem(listing.id, item.id, {
        ...fields,
        doneOn: isDone ? fields.doneOn : null,
        ...(nextDueOn && { nextDueOn }),
      });
    },
    success: 'Saved to the service log',
    ...actionOptions,
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const deletion = useAction(() => deleteServiceItem(listing.id, item.id), actionOptions);

  return {
    form,
    isDone: form.watch('isDone'),
    nextDueOn: getNextDueDay(form.watch()),
    isDeleting: deletion.busy,
    confirmDeletion: async () => (await confirm(DELETE_QUESTION)) && deletion.run(),
  };
}
