import { useNavigation } from '@react-navigation/native';
import { describeLoad } from '@towfolk/domain/loads';
import { useFit } from '../../hooks/useFit';
import { useLoad } from '../../stores/towVehicle';
import { SummaryCard } from './SummaryCard';
import { FIT_STATUSES } from './towStatuses';

const NO_LOAD_DETAIL = 'See what fits, and how to load it.';

/** The trailer page's way to the load plan, which reads the public listing. */
export function LoadPlanCard({ listing }) {
  const navigation = useNavigation();
  const load = useLoad();
  const fit = useFit(listing);
  if (listing.status !== 'active') return null;
  const hasVerdict = Boolean(load && fit);
  return (
    <SummaryCard
      icon="cube"
      tone={hasVerdict ? FIT_STATUSES[fit.status].tone : undefined}
      title="Load plan"
      lines={[hasVerdict ? `${describeLoad(load)} · ${fit.label}` : NO_LOAD_DETAIL]}
      onPress={() => navigation.navigate('LoadPlan', { listingId: listing.id })}
    />
  );
}
