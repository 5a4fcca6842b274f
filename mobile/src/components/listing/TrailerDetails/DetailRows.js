import { FeeListRow } from '../../bills/FeeListRow';
import { RowGroup } from '../../ui';
import { AddOnsRow } from './AddOnsRow';
import { DetailsRow, listRules, PickupAreaRow, RulesRow } from './HostSections';
import { HowItWorksRow } from './HowItWorksRow';
import { hasFurtherRates, RatesRow } from './RatesRow';

/** What is read once or rarely, each one tap away. */
export function DetailRows({ listing, distance }) {
  // A reply cached by version 1 has none of these fields.
  const { extras = [], fees = [], delivery } = listing;
  const rules = listRules(listing);
  return (
    <RowGroup>
      <DetailsRow listing={listing} />
      {hasFurtherRates(listing) && <RatesRow listing={listing} />}
      {(extras.length > 0 || delivery) && <AddOnsRow extras={extras} delivery={delivery} />}
      {rules.length > 0 && <RulesRow rules={rules} />}
      {fees.length > 0 && <FeeListRow dense fees={fees} />}
      {listing.approxCity ? <PickupAreaRow listing={listing} distance={distance} /> : null}
      <HowItWorksRow listing={listing} />
    </RowGroup>
  );
}
