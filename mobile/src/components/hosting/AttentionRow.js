import { useLinkTo } from '@react-navigation/native';
import { formatDuration } from '@towfolk/domain/format';
import { useNow } from '../../hooks/useNow';
import { IconDisc, ListRow } from '../ui';

const left = (ms) => `${formatDuration(ms)} left`;
const due = (ms) => (ms > 0 ? `In ${formatDuration(ms)}` : `Due ${formatDuration(-ms)} ago`);
const trip = (id) => `/trips/${id}`;
const payoutAccount = () => '/payout-account';

const confirming = (kind) => ({
  icon: 'camera',
  title: () => `Confirm the ${kind} inspection`,
  link: (id) => `${trip(id)}/inspection/${kind}`,
});

const TASKS = {
  overdue: { icon: 'warning', tone: 'bad', title: (name) => `${name} is overdue`, timing: due },
  confirm_pickup: confirming('pickup'),
  confirm_return: confirming('return'),
  request: {
    icon: 'hourglass',
    tone: 'waiting',
    title: (name) => `Request from ${name}`,
    timing: left,
  },
  pickup: { icon: 'log-out', title: (name) => `Pickup with ${name}`, timing: due },
  return: { icon: 'log-in', title: (name) => `Return from ${name}`, timing: due },
  claim: {
    icon: 'construct',
    tone: 'bad',
    title: () => 'Answer a damage report',
    timing: (ms) => ms > 0 && left(ms),
  },
  payout_failed: {
    icon: 'wallet',
    tone: 'bad',
    title: () => 'A payout failed',
    hint: 'Correct your payout account and we’ll send it again.',
    link: payoutAccount,
  },
  payout_account: {
    icon: 'wallet',
    title: () => 'Add a payout account',
    hint: 'Your earnings wait until you do.',
    link: payoutAccount,
  },
  message: {
    icon: 'chatbubble',
    tone: 'waiting',
    title: (name) => `Message from ${name}`,
    link: (id) => `/conversations/${id}`,
  },
  damage_window: {
    icon: 'search',
    tone: 'neutral',
    title: () => 'Any damage to report?',
    timing: left,
  },
  review: {
    icon: 'star',
    tone: 'neutral',
    title: (name) => `Review ${name}`,
    timing: left,
    link: (id) => `${trip(id)}/review`,
  },
};

export function AttentionRow({ task }) {
  const linkTo = useLinkTo();
  const msAhead = new Date(task.at) - useNow();
  const { icon, tone, title, timing, hint, link = trip } = TASKS[task.kind];
  return (
    <ListRow
      leading={<IconDisc name={icon} tone={tone} size={36} />}
      title={title(task.renterName)}
      detail={hint ?? [timing?.(msAhead), task.title].filter(Boolean).join(' · ')}
      onPress={() => linkTo(link(task.id))}
    />
  );
}
