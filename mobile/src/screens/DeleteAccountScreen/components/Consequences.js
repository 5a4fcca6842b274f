import { REPORT_RETENTION_DAYS } from '@towfolk/domain/chat';
import { PAYOUT_RETURN_DAYS } from '@towfolk/domain/payouts';
import { ListRow, RowGroup, Section } from '../../../components/ui';

export const Consequences = () => (
  <>
    <Section title="What we erase">
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Your details"
          detail="Name, photo, phone, e-mail, tow vehicle and payout account"
        />
        <ListRow icon="card-outline" title="Your ID photo and selfie" />
        <ListRow icon="key-outline" title="Your listings" detail="With their pickup addresses" />
        <ListRow
          icon="chatbubbles-outline"
          title="Your messages and notifications"
          detail="And the words of your reviews"
        />
      </RowGroup>
    </Section>
    <Section title="What we keep">
      <RowGroup>
        <ListRow
          icon="receipt-outline"
          title="Records of past trips"
          detail="Payments, inspections and claims, under “Former member”. A refund on its way still reaches your card."
        />
        <ListRow
          icon="wallet-outline"
          title="Your e-mail, after a recent payout"
          detail={`For up to ${PAYOUT_RETURN_DAYS} days, so that you still get the money if your bank returns it.`}
        />
        <ListRow
          icon="flag-outline"
          title="Reports by or about you"
          detail={`Our team can read the reported profile, listing or messages until ${REPORT_RETENTION_DAYS} days after the report is closed.`}
        />
        <ListRow
          icon="ban-outline"
          title="Suspensions and blocks"
          detail="A suspension, its reason and other people’s blocks carry over if you sign in again."
        />
      </RowGroup>
    </Section>
  </>
);
