import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { discardDraft } from '../../services/listingDrafts';
import { readListingDraft } from '../../stores/listingDrafts';
import { choose } from '../../stores/question';

const UNSAVED_CHANGES = {
  title: 'Save your changes?',
  message: 'Renters see the listing as it was until you do.',
  options: [
    { value: 'save', label: 'Save them now', icon: 'checkmark-circle-outline' },
    { value: 'keep', label: 'Keep them for later', icon: 'time-outline' },
    { value: 'discard', label: 'Discard them', icon: 'trash-outline', destructive: true },
  ],
};

/** Closing saves a draft, and asks about a published listing's changes. Returns that question, for other ways out. */
export function useLeaving(form, { draftSave, changesSave }) {
  const navigation = useNavigation();

  async function settleChanges() {
    // A listing that was just deleted has no draft left, though the last render showed one.
    if (!form.hasChanges || !readListingDraft(form.id)) return true;
    if (form.isDraft) {
      draftSave.run();
      return true;
    }
    const answer = await choose(UNSAVED_CHANGES);
    if (answer === 'discard') await discardDraft(form.id);
    return answer === 'save' ? changesSave.run() : Boolean(answer);
  }

  usePreventRemove(form.hasChanges, async ({ data }) => {
    if (await settleChanges()) navigation.dispatch(data.action);
  });
  return settleChanges;
}
