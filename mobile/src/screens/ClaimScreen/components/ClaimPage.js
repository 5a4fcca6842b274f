import { getClaimTitle } from '@towfolk/domain/trips';
import { ClaimStanding } from '../../../components/claims/ClaimStanding';
import { Screen } from '../../../components/layout';
import { TripSummary } from '../../../components/trips/TripSummary';
import { InspectionLink } from '../../../components/claims/InspectionLink';
import { Statement } from './Statement';

/** The whole claim, as both people see it. `children` follow the report. */
export function ClaimPage({ booking, claim, offerPause, footer, children }) {
  const { reporter, respondent, text, photos, createdAt, answer } = claim;
  return (
    <Screen title={getClaimTitle(booking)} footer={footer}>
      <TripSummary booking={booking} />
      <ClaimStanding {...{ booking, claim, offerPause }} />
      <Statement kind="report" party={reporter} at={createdAt} {...{ booking, text, photos }} />
      {answer && <Statement kind="answer" party={respondent} booking={booking} {...answer} />}
      <InspectionLink booking={booking} />
      {children}
    </Screen>
  );
}
