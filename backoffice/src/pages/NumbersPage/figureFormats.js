import { MINUTE_MS } from '@towfolk/domain/dates';
import { formatDuration, formatNumber, formatSignedMoney } from '@towfolk/domain/format';

const COMPACT = { notation: 'compact', maximumSignificantDigits: 3 };
const compactNumbers = new Intl.NumberFormat('en-US', COMPACT);
const compactDollars = new Intl.NumberFormat('en-US', {
  ...COMPACT,
  style: 'currency',
  currency: 'USD',
});

/** "45 min", "2 h" or "1 h 20 min" */
function formatMinutes(minutes) {
  const duration = formatDuration(minutes * MINUTE_MS);
  return minutes > 60 && minutes % 60 ? `${duration} ${minutes % 60} min` : duration;
}

const COUNT = { format: formatNumber, formatTick: (count) => compactNumbers.format(count) };
const MONEY = {
  format: formatSignedMoney,
  formatTick: (cents) => compactDollars.format(cents / 100),
};
const formatPercent = (percent) => `${percent}%`;
const PERCENT = { format: formatPercent, formatTick: formatPercent, ticks: [0, 50, 100] };
const MINUTES = {
  format: formatMinutes,
  formatTick: (minutes) =>
    minutes < 60 ? `${minutes}\u00a0min` : `${Number((minutes / 60).toFixed(1))}\u00a0h`,
};

/** `heading` is the short form of `label`, for a table's column. */
export const FIGURE_FORMATS = {
  bookingCount: { label: 'Bookings', heading: 'Bookings', ...COUNT },
  rentCents: { label: 'Rent', heading: 'Rent', ...MONEY },
  serviceFeeCents: { label: 'Service fees', heading: 'Fees', ...MONEY },
  coverageCents: { label: 'Coverage income', heading: 'Coverage', ...MONEY },
  claimsCents: { label: 'Claims paid', heading: 'Claims', ...MONEY },
  taxCents: { label: 'Tax owed', heading: 'Tax', ...MONEY },
  acceptancePercent: { label: 'Acceptance rate', heading: 'Accepted', ...PERCENT },
  medianReplyMinutes: { label: 'Reply time', heading: 'Reply', ...MINUTES },
  emptySearchCount: { label: 'Empty searches', heading: 'Empty searches', ...COUNT },
  revenueCents: { label: 'Net revenue', ...MONEY },
};

export const formatFigure = (figures, name) =>
  figures[name] === null ? '–' : FIGURE_FORMATS[name].format(figures[name]);
