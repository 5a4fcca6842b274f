import { MAX_CLAIM_TEXT_LENGTH } from '@towfolk/domain/claims';
import { formatMoment, formatPrice } from '@towfolk/domain/format';
import { getTripCoverage } from '@towfolk/domain/pricing';
import { Field, SubmitFooter } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { TimeLeft } from '../../../components/trips/TimeLeft';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Notice } from '../../../components/ui';
import { InspectionLink } from '../../../components/claims/InspectionLink';
import { SendFooter } from '../../../components/claims/SendFooter';

function describeCoverage(booking) {
  const { name, capCents } = getTripCoverage(booking);
  const isRenter = booking.role === 'renter';
  const host = isRenter ? 'the host' : 'you';
  const renterPays = isRenter ? 'you pay' : 'the renter pays';
  return capCents
    ? {
        title: `This trip has ${name} coverage`,
        message: `Of what support awards ${host}, Towfolk pays up to ${formatPrice(capCents)} and ${renterPays} the rest.`,
      }
    : {
        title: 'This trip has no coverage',
        message: `Whatever support awards ${host}, ${renterPays}.`,
      };
}

export function ReportForm({ booking, form, uploads, onAskSupport }) {
  const deadline = formatMoment(booking.claimBy, booking.timeZone);
  const isOpen = booking.actions.includes('claim');
  const footer = isOpen ? (
    <SendFooter title="Send report" note={`Open until ${deadline}.`} {...{ form, uploads }} />
  ) : (
    <SubmitFooter
      title="Contact support"
      note={`The time to report ended ${deadline}.`}
      onPress={onAskSupport}
    />
  );
  return (
    <Screen title="Report damage" footer={footer}>
      <TripSummary booking={booking}>{isOpen && <TimeLeft until={booking.claimBy} />}</TripSummary>
      <Field
        form={form}
        name="photoIds"
        as={PhotoGrid}
        uploads={uploads}
        label="Photos"
        hint="Take one up close, and one that shows where it is."
      />
      <Field
        form={form}
        name="text"
        label="What happened"
        placeholder="What’s damaged, and when did you notice it?"
        limit={MAX_CLAIM_TEXT_LENGTH}
        multiline
      />
      <Field
        form={form}
        name="amountCents"
        label="Cost of the damage"
        hint="Your best estimate. Add a photo of any repair quote."
        prefix="$"
        inputMode="decimal"
      />
      <Notice icon="shield-outline" {...describeCoverage(booking)} />
      <InspectionLink booking={booking} />
    </Screen>
  );
}
