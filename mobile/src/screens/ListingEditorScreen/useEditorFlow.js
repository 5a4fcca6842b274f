import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { publishListing } from '../../api/ownListings';
import { useAction } from '../../hooks/useAction';
import { useDismissKey } from '../../hooks/useDismissKey';
import { LISTING_SUBJECTS } from '../../hooks/useListingActions';
import { saveDraft } from '../../services/listingDrafts';
import { showSuccess, showToast } from '../../services/toasts';
import { chooseProblem } from './components/Problems';
import { STEP_IDS, stepOfField } from './steps';
import { useLeaving } from './useLeaving';

const sayKeptOnPhone = (detail) =>
  showToast({
    tone: 'waiting',
    icon: 'phone-portrait-outline',
    title: 'Saved on this phone',
    detail,
  });

/** Where the editor is, and the ways on from there: steps, saving and publishing. */
export function useEditorFlow(form) {
  const navigation = useNavigation();
  const { step } = useRoute().params;
  const position = STEP_IDS.indexOf(step);
  const stepId = STEP_IDS[position];
  const [published, setPublished] = useState(false);

  // The scope keeps saves in order, so an older one never lands over a newer.
  const { mutate: saveQuietly, mutateAsync: save } = useMutation({
    scope: { id: form.id },
    networkMode: 'always',
    mutationFn: () => saveDraft(form.id),
    onError: form.noteRefusal,
  });

  /** Without a step it opens the overview. */
  function open(id) {
    if (form.isDraft && form.hasChanges) saveQuietly();
    navigation.setParams({ step: id });
  }

  function openField(name) {
    const step = stepOfField(name);
    form.pointOut([name, ...Object.keys(form.problems).filter((one) => stepOfField(one) === step)]);
    form.seek(name);
    navigation.setParams({ step });
  }

  async function atRefusedField(call) {
    try {
      return await call;
    } catch (error) {
      if (error.fields) openField(Object.keys(error.fields)[0]);
      throw error;
    }
  }

  /** Leads to what stands in the way, if anything does. */
  function isReady(title) {
    const names = Object.keys(form.problems);
    const here = names.find((name) => stepOfField(name) === stepId);
    if (here) openField(here);
    else if (names.length)
      chooseProblem(title, form.problems).then((name) => name && openField(name));
    return names.length === 0;
  }

  const refreshes = LISTING_SUBJECTS;

  const draftSave = useAction(
    async () => {
      try {
        await atRefusedField(save());
        showSuccess('Draft saved.');
      } catch (error) {
        if (!error.isTemporary) throw error;
        sayKeptOnPhone(
          `We can’t reach Towfolk. ${form.saved.id ? 'Open this draft' : 'Start a listing'} again to carry on.`,
        );
      }
    },
    { refreshes },
  );

  const changesSave = useAction(
    async () => {
      if (!isReady('Before you save')) return false;
      await atRefusedField(save());
      showSuccess('Changes saved.');
      navigation.setParams({ step: undefined });
      return true;
    },
    { refreshes },
  );

  const publication = useAction(
    async () => {
      if (!isReady('Before you publish')) return;
      await atRefusedField(save().then(() => publishListing(form.id)));
      setPublished(true);
    },
    { refreshes },
  );

  const settleChanges = useLeaving(form, { draftSave, changesSave });
  const previousId = form.isDraft ? STEP_IDS[position - 1] : undefined;
  const goBack = useCallback(
    () => navigation.setParams({ step: previousId }),
    [navigation, previousId],
  );
  useDismissKey(useIsFocused() && Boolean(form.isDraft ? previousId : stepId), goBack);

  return {
    stepId,
    previousId,
    nextId: STEP_IDS[position + 1],
    published,
    open,
    openField,
    leaveStep: async () => (await settleChanges()) && open(undefined),
    draftSave,
    changesSave,
    publication,
  };
}
