import { Button } from '../../../../components/ui';
import { useFleetHoursUpdate } from '../../../../hooks/useListingActions';
import { useListingDefaults } from '../../../../hooks/useOwnListing';
import { choose } from '../../../../stores/question';

/** Nothing for a host with one trailer. */
export function ApplyToAllButton({ form }) {
  const listingCount = useListingDefaults().data?.listingCount ?? 1;
  const { handoverHours, handoverTime } = form.listing;
  const action = useFleetHoursUpdate(
    { handoverHours, handoverTime },
    {
      success: `Saved for all ${listingCount} trailers.`,
      // The draft then equals the saved listing, also where the server joined overlapping windows.
      onSuccess: () => form.change({ handoverHours }),
    },
  );
  if (listingCount < 2) return null;

  async function confirmAndApply() {
    const answer = await choose({
      title: `Use these hours for all ${listingCount} trailers?`,
      message: 'They replace each trailer’s own. Booked trips keep their times.',
      options: [{ value: 'apply', label: 'Use them for all', icon: 'copy-outline' }],
    });
    if (answer) await action.run();
  }

  return (
    <Button
      kind="secondary"
      icon="copy-outline"
      title="Apply to all my trailers"
      busy={action.busy}
      onPress={confirmAndApply}
    />
  );
}
