import { formatCount, formatDuration, formatShortDay } from '@towfolk/domain/format';
import { REMINDER_KINDS } from '@towfolk/domain/maintenance';

const formatTimeLeft = (ms) => ms > 0 && `${formatDuration(ms)} left`;
const formatDueTime = (ms) =>
  ms > 0 ? `In ${formatDuration(ms)}` : `Due ${formatDuration(-ms)} ago`;

/** `nouns` holds the singular and, if irregular, the plural that count a category's tasks. */
const CATEGORIES = {
  overdue: { icon: 'warning', tone: 'bad', nouns: ['overdue', 'overdue'] },
  inspection: { icon: 'camera', tone: 'brand', nouns: ['inspection'] },
  request: { icon: 'hourglass', tone: 'waiting', nouns: ['request'] },
  change: { icon: 'time', tone: 'waiting', nouns: ['change'] },
  pickup: { icon: 'log-out', tone: 'brand', nouns: ['pickup'] },
  delivery: { icon: 'car', tone: 'brand', nouns: ['delivery', 'deliveries'] },
  return: { icon: 'log-in', tone: 'brand', nouns: ['return'] },
  claim: { icon: 'construct', tone: 'bad', nouns: ['claim'] },
  bill: { icon: 'receipt', tone: 'brand', nouns: ['late return'] },
  overlap: { icon: 'time', tone: 'bad', nouns: ['overlap'] },
  payoutFailure: { icon: 'wallet', tone: 'bad', label: 'Payout failed' },
  payoutSetup: { icon: 'wallet', tone: 'brand', label: 'Payout account' },
  calendarClash: { icon: 'calendar', tone: 'bad', nouns: ['clash', 'clashes'] },
  calendarFailure: { icon: 'sync', tone: 'bad', label: 'Sync failed' },
  maintenance: { icon: 'build', tone: 'brand', nouns: ['upkeep job'] },
  message: { icon: 'chatbubble', tone: 'waiting', nouns: ['unread', 'unread'] },
  damageCheck: { icon: 'search', tone: 'neutral', nouns: ['damage check'] },
  review: { icon: 'star', tone: 'neutral', nouns: ['review'] },
  unknown: { icon: 'notifications', tone: 'neutral', nouns: ['other', 'other'] },
};

const describeConfirmation = (kind, { id, renterName, title }) => ({
  category: CATEGORIES.inspection,
  title: `Confirm the ${kind}`,
  detail: `${renterName} · ${title}`,
  link: `/trips/${id}/inspection/${kind}`,
});

const describeMaintenance = (title, { id }) => ({
  category: CATEGORIES.maintenance,
  title,
  link: `/host/listings/${id}/upkeep`,
});

// A reminder's `at` is midnight UTC of its due date.
const describeReminder = (kind, task) => ({
  ...describeMaintenance(REMINDER_KINDS[kind].task, task),
  formatTiming: () => `Due ${formatShortDay(task.at.slice(0, 10))}`,
});

const DESCRIBERS = {
  overdue: ({ renterName }) => ({
    category: CATEGORIES.overdue,
    title: `${renterName} is overdue`,
    formatTiming: formatDueTime,
  }),
  confirm_pickup: (task) => describeConfirmation('pickup', task),
  confirm_return: (task) => describeConfirmation('return', task),
  request: ({ renterName }) => ({
    category: CATEGORIES.request,
    title: `Request from ${renterName}`,
    formatTiming: formatTimeLeft,
  }),
  change: ({ renterName }) => ({
    category: CATEGORIES.change,
    title: `${renterName} asks for a change`,
    formatTiming: formatTimeLeft,
  }),
  pickup: ({ renterName }) => ({
    category: CATEGORIES.pickup,
    title: `Pickup with ${renterName}`,
    formatTiming: formatDueTime,
  }),
  return: ({ renterName }) => ({
    category: CATEGORIES.return,
    title: `Return from ${renterName}`,
    formatTiming: formatDueTime,
  }),
  delivery: ({ renterName }) => ({
    category: CATEGORIES.delivery,
    title: `Deliver to ${renterName}`,
    formatTiming: formatDueTime,
  }),
  collection: ({ renterName }) => ({
    category: CATEGORIES.return,
    title: `Collect from ${renterName}`,
    formatTiming: formatDueTime,
  }),
  claim: ({ id }) => ({
    category: CATEGORIES.claim,
    title: 'Answer a damage report',
    formatTiming: formatTimeLeft,
    link: `/trips/${id}/claim`,
  }),
  bill: ({ id, renterName }) => ({
    category: CATEGORIES.bill,
    title: `Bill ${renterName} for late days?`,
    formatTiming: formatTimeLeft,
    link: `/trips/${id}/bill`,
  }),
  trip_overlap: ({ renterName }) => ({
    category: CATEGORIES.overlap,
    title: `${renterName}’s pickup overlaps a trip`,
    formatTiming: formatDueTime,
  }),
  payout_failed: () => ({
    category: CATEGORIES.payoutFailure,
    title: 'A payout failed',
    detail: 'Correct your account',
    link: '/payout-account',
  }),
  payout_account: () => ({
    category: CATEGORIES.payoutSetup,
    title: 'Add a payout account',
    detail: 'So that we can pay you',
    link: '/payout-account',
  }),
  message: ({ id, renterName, preview }) => ({
    category: CATEGORIES.message,
    title: `Message from ${renterName}`,
    detail: preview,
    link: `/conversations/${id}`,
  }),
  calendar_clash: ({ id }) => ({
    category: CATEGORIES.calendarClash,
    title: 'Possible double booking',
    link: `/host/listings/${id}/calendar`,
  }),
  calendar_failed: ({ id }) => ({
    category: CATEGORIES.calendarFailure,
    title: 'A calendar isn’t syncing',
    link: `/host/listings/${id}/calendar-sync`,
  }),
  registration_due: (task) => describeReminder('registration', task),
  tires_due: (task) => describeReminder('tires', task),
  bearings_due: (task) => describeReminder('bearings', task),
  service_needed: (task) => describeMaintenance('Service to do', task),
  damage_window: () => ({
    category: CATEGORIES.damageCheck,
    title: 'Any damage to report?',
    formatTiming: formatTimeLeft,
  }),
  review: ({ id, renterName }) => ({
    category: CATEGORIES.review,
    title: `Review ${renterName}`,
    formatTiming: formatTimeLeft,
    link: `/trips/${id}/review`,
  }),
};

const describeUnknownTask = () => ({
  category: CATEGORIES.unknown,
  title: 'Update Towfolk to see this to-do',
  link: '/notifications',
});

export const getTaskKey = ({ kind, id }) => `${kind}/${id}`;

/** Maps an item of GET /host/attention to `{ category, title, detail, link, formatTiming? }`. */
export function describeTask(task) {
  const {
    detail = task.title,
    link = `/trips/${task.id}`,
    ...description
  } = (DESCRIBERS[task.kind] ?? describeUnknownTask)(task);
  return { ...description, detail, link };
}

/** One `{ tone, label }` per category of `tasks`: tone `bad` first, then by first occurrence. */
export function summarizeTasks(tasks) {
  const taskCounts = new Map();
  for (const task of tasks) {
    const { category } = describeTask(task);
    taskCounts.set(category, (taskCounts.get(category) ?? 0) + 1);
  }
  const counts = [...taskCounts].map(([{ tone, label, nouns }, taskCount]) => ({
    tone,
    label: label ?? formatCount(taskCount, ...nouns),
  }));
  return counts.sort((a, b) => Number(b.tone === 'bad') - Number(a.tone === 'bad'));
}
