import { ANSWER_HOURS, claimReportFormSchema, MAX_CLAIM_TEXT_LENGTH } from '@towfolk/domain/claims';
import { formatMoment, formatMoney, formatPrice } from '@towfolk/domain/format';
import { COVERAGE_TIERS } from '@towfolk/domain/pricing';
import { reportDamage } from '../../../api/claims';
import { Field } from '../../../components/form';
import { Screen } from '../../../components/layout';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { TimeLeft } from '../../../components/trips/TimeLeft';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Notice } from '../../../components/ui';
import { useEvidenceForm } from '../../../hooks/useEvidenceForm';
import { confirm } from '../../../stores/question';
import { InspectionLink } from './InspectionLink';
import { SendFooter } from './SendFooter';

function describeCoverage({ coverageTier, role }) {
  const { name, capCents } = COVERAGE_TIERS[coverageTier];
  const renterPays = role === 'renter' ? 'you pay' : 'the renter pays';
  return capCents
    ? {
        title: `This trip has ${name} coverage`,
        message: `Of what support awards the host, Towfolk pays up to ${formatPrice(capCents)} and ${renterPays} the rest.`,
      }
    : {
        title: 'This trip has no coverage',
        message: `Whatever support awards the host, ${renterPays}.`,
      };
}

async function confirmAndReport(booking, report) {
  const agreed = await confirm({
    title: `Report ${formatMoney(report.amountCents)} of damage?`,
    message: `${booking.otherPerson.name} gets ${ANSWER_HOURS} hours to answer, then support decides who pays what. A report can’t be changed.`,
    confirmLabel: 'Report damage',
    cancelLabel: 'Keep editing',
  });
  return agreed && reportDamage(booking.id, report);
}

export function ReportForm({ booking }) {
  const { form, uploads } = useEvidenceForm(claimReportFormSchema, {
    defaultValues: { amountCents: '' },
    send: (report) => confirmAndReport(booking, report),
    success: 'Damage reported',
  });
  const note = `Open until ${formatMoment(booking.claimBy, booking.timeZone)}.`;
  return (
    <Screen
      title="Report damage"
      footer={<SendFooter title="Send report" {...{ note, form, uploads }} />}
    >
      <TripSummary booking={booking}>
        <TimeLeft until={booking.claimBy} />
      </TripSummary>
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
