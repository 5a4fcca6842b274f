import { asTypedNumber } from '@towfolk/domain/input';
import {
  createLoad,
  EMPTY_LOAD,
  findOverwrittenFigures,
  LOAD_FIGURE_NAMES,
  loadSchema,
} from '@towfolk/domain/loads';
import { useGoBack } from '../../components/layout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { confirmLoadChange } from '../../services/loadChanges';
import { confirm } from '../../stores/question';
import { changeFilters } from '../../stores/search';
import { saveLoad, useLoad } from '../../stores/towVehicle';

const REMOVAL = {
  title: 'Remove this load?',
  message: 'Trailers will no longer say whether it fits.',
  confirmLabel: 'Remove',
  destructive: true,
};

const toFormValues = (load) => ({
  ...load,
  ...Object.fromEntries(LOAD_FIGURE_NAMES.map((name) => [name, asTypedNumber(load[name])])),
});

/** `remove` is null until a load is saved. */
export function useLoadForm() {
  const load = useLoad();
  const goBack = useGoBack();
  const form = useSchemaForm(loadSchema, {
    defaultValues: toFormValues(load ?? EMPTY_LOAD),
    save: saveAndGoBack,
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  function saveAndGoBack(nextLoad) {
    saveLoad(nextLoad);
    allowLeaving();
    goBack();
  }

  async function choosePreset(presetId) {
    // Unreadable text can't be compared with the preset's figures, so its error shows first.
    if (!(await form.trigger())) return;
    const currentLoad = loadSchema.parse(form.getValues());
    const nextLoad = presetId
      ? await confirmLoadChange(currentLoad, createLoad(presetId))
      : { ...EMPTY_LOAD, ...findOverwrittenFigures(currentLoad, EMPTY_LOAD) };
    if (nextLoad) form.reset(toFormValues(nextLoad), { keepDefaultValues: true });
  }

  async function removeLoad() {
    if (!(await confirm(REMOVAL))) return;
    changeFilters({ fitsLoad: false });
    saveAndGoBack(null);
  }

  return { form, choosePreset, remove: load && removeLoad };
}
