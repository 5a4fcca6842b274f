import { formatCard } from '@towfolk/domain/cards';
import { describeVehicle } from '@towfolk/domain/towing';
import { FeeListRow } from '../../../components/bills/FeeListRow';
import { SwitchRow } from '../../../components/form';
import { ListRow, RowGroup } from '../../../components/ui';
import { DeliveryRow, ExtraRow } from './AddOnRows';
import { CoverageRow } from './CoverageRow';
import { NoteRow } from './NoteRow';

/** Everything that the renter can choose. An option that doesn't apply has no row. */
export function OptionRows({ checkout }) {
  const { listing, payment, vehicle, delivery } = checkout;
  return (
    <RowGroup>
      <CoverageRow checkout={checkout} />
      {listing.extras?.map((extra) => (
        <ExtraRow key={extra.id} checkout={checkout} extra={extra} />
      ))}
      {(listing.delivery || delivery.destination) && <DeliveryRow checkout={checkout} />}
      {vehicle && (
        <SwitchRow
          icon="car-sport-outline"
          label="Show the host my vehicle"
          detail={describeVehicle(vehicle)}
          value={checkout.sharesVehicle}
          onChange={checkout.setSharesVehicle}
        />
      )}
      <NoteRow checkout={checkout} />
      {listing.fees?.length > 0 && <FeeListRow fees={listing.fees} />}
      {payment.card && (
        <ListRow
          icon="card-outline"
          title={formatCard(payment.card)}
          detail="Also pays for any late days and listed fees"
          accessibilityHint="Changes the card"
          disabled={!checkout.quote}
          onPress={payment.openSheet}
        />
      )}
    </RowGroup>
  );
}
