import { IconArrowBackUp, IconBan, IconEyeOff } from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import { formatNumber } from '@towfolk/domain/format';
import { listingQuery, restoreListing, takeListingDown } from '../../api/listings';
import { personQuery, reinstateAccount, suspendAccount } from '../../api/people';
import { Consequences } from '../form/Consequences';
import { ReasonDialog } from '../form/ReasonDialog';

const SUSPENSION_REASONS = {
  'Paying outside Towfolk': 'You asked for payment outside Towfolk, which our terms don’t allow.',
  Harassment: 'Your messages to another member were abusive or threatening.',
  'False identity': 'We have reason to think that this account isn’t yours.',
};

const TAKEDOWN_REASONS = {
  Unsafe: 'This trailer doesn’t appear safe to tow. Send us photos once it’s repaired.',
  'Wrong details':
    'The photos or details don’t match the trailer. Correct them, then contact support.',
  'Offensive content': 'The listing has content that our terms don’t allow.',
};

const OpenBookings = ({ record }) => (
  <Consequences
    facts={{
      'Open requests, which are declined': formatNumber(record.openRequests),
      'Paid trips, which carry on': formatNumber(record.tripsUnderWay),
    }}
  />
);

export function SuspensionButton({ personId }) {
  const { data: person } = useQuery(personQuery(personId));
  if (!person) return null;
  if (person.successorId) return <SuspensionButton personId={person.successorId} />;
  const readers = person.deleted
    ? 'They deleted their account, so nothing is sent. This applies if they sign in again.'
    : `${person.name} gets this in the app and by e-mail.`;
  return person.suspended ? (
    <ReasonDialog
      key="reinstate"
      label="Reinstate"
      icon={IconArrowBackUp}
      title={`Reinstate ${person.name}?`}
      explanation="They can book and list again, and their listings return to search."
      readers={readers}
      confirm="Reinstate account"
      save={(why) => reinstateAccount(personId, why)}
      done={`${person.name} is reinstated.`}
    />
  ) : (
    <ReasonDialog
      key="suspend"
      danger
      label="Suspend"
      icon={IconBan}
      title={`Suspend ${person.name}?`}
      explanation="They can’t book or list, and their listings leave search. They can still write to support, and you can undo this."
      readers={readers}
      usualReasons={SUSPENSION_REASONS}
      confirm="Suspend account"
      save={(why) => suspendAccount(personId, why)}
      done={`${person.name} is suspended.`}
    >
      {() => <OpenBookings record={person} />}
    </ReasonDialog>
  );
}

export function TakedownButton({ listingId }) {
  const { data: listing } = useQuery(listingQuery(listingId));
  if (!['active', 'paused'].includes(listing?.status)) return null;
  const readers = `${listing.owner.name} gets this in the app and by e-mail.`;
  return listing.takedownReason ? (
    <ReasonDialog
      key="restore"
      label="Restore"
      icon={IconArrowBackUp}
      title="Restore this listing?"
      explanation="It stays paused until its host resumes it."
      readers={readers}
      confirm="Restore listing"
      save={(why) => restoreListing(listingId, why)}
      done="The listing is restored."
    />
  ) : (
    <ReasonDialog
      key="take down"
      danger
      label="Take down"
      icon={IconEyeOff}
      title="Take this listing down?"
      explanation="Renters can’t see it, and its host can’t resume it. You can undo this."
      readers={`${readers} So do renters with a paid trip, who may cancel for a full refund.`}
      usualReasons={TAKEDOWN_REASONS}
      confirm="Take listing down"
      save={(why) => takeListingDown(listingId, why)}
      done="The listing is taken down."
    >
      {() => <OpenBookings record={listing} />}
    </ReasonDialog>
  );
}
