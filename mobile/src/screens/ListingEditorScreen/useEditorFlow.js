import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { publishListing } from '../../api/ownListings';
import { useAction } from '../../hooks/useAction';
import { useDismissKey } from '../../hooks/useDismissKey';
import { LISTING_SUBJECTS } from '../../hooks/useListingActions';
import { saveDraft } from '../../services/listingDrafts';
import { showSuccess, showToast } from '../../services/toasts';
import { chooseProblem } from './components/Problems';
import { findFieldPageId, listPageProblems, PAGES } from './pages';
import { STEP_IDS } from './steps';
import { useLeaving } from './useLeaving';

const KEPT_ON_PHONE = {
  tone: 'waiting',
  icon: 'phone-portrait-outline',
  title: 'Saved on this phone',
  detail: 'We can’t reach Towfolk right now. Nothing is lost.',
};

/** Where the editor is, and the ways on from there: steps, saving and publishing. */
export function useEditorFlow(form) {
  const navigation = useNavigation();
  const { step } = useRoute().params;
  const position = STEP_IDS.indexOf(step);
  const stepId = PAGES[step]?.Fields ? step : undefined;
  // Only a draft's steps follow one another; an option always returns to the overview.
  const isGuided = form.isDraft && position >= 0;
  const [published, setPublished] = useState(false);

  /** Without a step it opens the overview. */
  function open(id) {
    if (form.isDraft && form.hasChanges) saveDraft(form.id).catch(form.noteRefusal);
    navigation.setParams({ step: id });
  }

  function openOptions() {
    navigation.setParams({ step: undefined });
    setPublished(false);
  }

  function openField(name) {
    const step = findFieldPageId(name);
    form.pointOut([name, ...listPageProblems(step, form)]);
    form.seek(name);
    navigation.setParams({ step });
  }

  async function atRefusedField(call) {
    try {
      return await call;
    } catch (error) {
      form.noteRefusal(error);
      if (error.fields) openField(Object.keys(error.fields)[0]);
      throw error;
    }
  }

  /** Leads to what stands in the way, if anything does. */
  function isReady(title) {
    const names = Object.keys(form.problems);
    const [here] = listPageProblems(stepId, form);
    if (here) openField(here);
    else if (names.length)
      chooseProblem(title, form.problems).then((name) => name && openField(name));
    return names.length === 0;
  }

  const refreshes = LISTING_SUBJECTS;

  const draftSave = useAction(
    async () => {
      try {
        await atRefusedField(saveDraft(form.id));
        showSuccess('Draft saved.');
      } catch (error) {
        if (!error.isTemporary) throw error;
        showToast(KEPT_ON_PHONE);
      }
    },
    { refreshes },
  );

  const changesSave = useAction(
    async () => {
      if (!isReady('Before you save')) return false;
      await atRefusedField(saveDraft(form.id));
      showSuccess('Changes saved.');
      navigation.setParams({ step: undefined });
      return true;
    },
    { refreshes },
  );

  const publication = useAction(
    async () => {
      if (!isReady('Before you publish')) return;
      await atRefusedField(saveDraft(form.id).then(() => publishListing(form.id)));
      setPublished(true);
    },
    { refreshes },
  );

  const settleChanges = useLeaving(form, { draftSave, changesSave });
  const previousId = isGuided ? STEP_IDS[position - 1] : undefined;
  const leaveStep = async () => (await settleChanges()) && open(undefined);
  const hasPreviousPage = !published && Boolean(isGuided ? previousId : stepId);
  useDismissKey(useIsFocused() && hasPreviousPage, isGuided ? () => open(previousId) : leaveStep);

  return {
    stepId,
    isGuided,
    previousId,
    nextId: STEP_IDS[position + 1],
    published,
    open,
    openField,
    openOptions,
    leaveStep,
    draftSave,
    changesSave,
    publication,
  };
}
