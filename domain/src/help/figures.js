import { BILL_RESPONSE_HOURS, MAX_UNREVIEWED_FEE_CENTS } from '../bills/index.js';
import { CALENDAR_SYNC_MINUTES, MAX_CALENDAR_IMPORTS } from '../calendars/index.js';
import { REPORT_RETENTION_DAYS } from '../chat/index.js';
import { CITY_RADIUS_MI } from '../cityAlerts/index.js';
import { ANSWER_HOURS } from '../claims/index.js';
import { formatCount, formatNumber, formatPrice } from '../format/index.js';
import { MAX_INSPECTION_PHOTOS, SIDES } from '../inspections/index.js';
import { DAY_PRICE_LIMITS, MAX_LISTING_PHOTOS } from '../listings/index.js';
import { REMINDER_KINDS } from '../maintenance/index.js';
import {
  ACCOUNT_CHANGE_HOLD_HOURS,
  PAYOUT_DELAY_HOURS,
  PAYOUT_RETURN_DAYS,
} from '../payouts/index.js';
import { COVERAGE_TIERS, priceTrip, SERVICE_FEE_PERCENT } from '../pricing/index.js';
import { QUOTAS } from '../quotas/index.js';
import { MAX_REVIEW_LENGTH, REVIEW_DAYS } from '../reviews/index.js';
import { SEARCH_RADIUS_MI } from '../search/index.js';
import { AUTO_CONFIRM_HOURS } from '../selfService/index.js';
import { tonguePercentOf } from '../towing/index.js';
import {
  ACCESS_CODE_HOURS,
  CLAIM_HOURS,
  FREE_CANCEL_HOURS,
  INSTANT_CANCELLATION_DAYS,
  INSTANT_CANCELLATION_LIMIT,
  INSTANT_NOTICE_HOURS,
  LATE_REFUND_PERCENT,
  calculateLateCancellationCents,
  MAX_MONTHS_AHEAD,
  MAX_TRIP_DAYS,
  OVERDUE_HOURS,
  RESPONSE_HOURS,
  STUCK_HOURS,
} from '../trips/index.js';
import { MIN_AGE_YEARS } from '../verification/index.js';

const hours = (count) => formatCount(count, 'hour');
const formatQuota = ({ unverified, verified, noun }) =>
  `${formatNumber(unverified)} ${noun}, or ${formatNumber(verified)} once verified`;
const { standard, premium } = COVERAGE_TIERS;

const EXAMPLE_TRIP = { dayPriceCents: 40_00, days: 3, coverageTier: 'premium' };
const example = priceTrip(EXAMPLE_TRIP);

/** Every figure of Towfolk's that Help prints, in words, from the constants that the rules use. */
export const figures = {
  cityRadius: formatCount(CITY_RADIUS_MI, 'mile'),
  minimumAge: String(MIN_AGE_YEARS),
  calendarSyncInterval: formatCount(CALENDAR_SYNC_MINUTES, 'minute'),
  maxCalendarImports: formatCount(MAX_CALENDAR_IMPORTS, 'calendar'),
  registrationNotice: formatCount(REMINDER_KINDS.registration.noticeDays, 'day'),
  serviceNotice: formatCount(REMINDER_KINDS.tires.noticeDays, 'day'),
  reportRetention: formatCount(REPORT_RETENTION_DAYS, 'day'),
  conversationQuota: formatQuota(QUOTAS.conversations),
  reportQuota: formatQuota(QUOTAS.reports),
  photoQuota: formatQuota(QUOTAS.photos),

  searchRadius: formatCount(SEARCH_RADIUS_MI, 'mile'),
  responseTime: hours(RESPONSE_HOURS),
  instantNotice: hours(INSTANT_NOTICE_HOURS),
  instantCancellations: `${INSTANT_CANCELLATION_LIMIT} instant bookings in ${INSTANT_CANCELLATION_DAYS} days`,
  bookAhead: formatCount(MAX_MONTHS_AHEAD, 'month'),
  longestTrip: formatCount(MAX_TRIP_DAYS, 'day'),

  serviceFee: `${SERVICE_FEE_PERCENT}%`,
  freeCancelTime: hours(FREE_CANCEL_HOURS),
  lateRefundShare: `${LATE_REFUND_PERCENT}%`,
  lateKeptShare: `${100 - LATE_REFUND_PERCENT}%`,
  standardPrice: formatPrice(standard.dayCents),
  standardCap: formatPrice(standard.capCents),
  premiumPrice: formatPrice(premium.dayCents),
  premiumCap: formatPrice(premium.capCents),

  exampleDays: formatCount(example.days, 'day'),
  exampleDayPrice: formatPrice(EXAMPLE_TRIP.dayPriceCents),
  exampleSubtotal: formatPrice(example.subtotalCents),
  exampleCoverage: formatPrice(example.coverageCents),
  exampleFee: formatPrice(example.serviceFeeCents),
  exampleTotal: formatPrice(example.totalCents),
  exampleLateRefund: formatPrice(
    example.totalCents - calculateLateCancellationCents(example.subtotalCents),
  ),

  inspectionPhotos: formatCount(SIDES.length, 'photo'),
  mostInspectionPhotos: formatCount(MAX_INSPECTION_PHOTOS, 'photo'),
  overdueTime: hours(OVERDUE_HOURS),
  stuckTime: hours(STUCK_HOURS),
  accessCodeTime: hours(ACCESS_CODE_HOURS),
  autoConfirmTime: hours(AUTO_CONFIRM_HOURS),
  billResponseTime: hours(BILL_RESPONSE_HOURS),
  unreviewedFees: formatPrice(MAX_UNREVIEWED_FEE_CENTS),
  claimTime: hours(CLAIM_HOURS),
  answerTime: hours(ANSWER_HOURS),
  reviewTime: formatCount(REVIEW_DAYS, 'day'),
  reviewLength: formatCount(MAX_REVIEW_LENGTH, 'character'),
  ballTongueShare: `${tonguePercentOf('ball_2in')}%`,

  listingPhotos: formatCount(MAX_LISTING_PHOTOS, 'photo'),
  lowestDayPrice: formatPrice(DAY_PRICE_LIMITS.min),
  highestDayPrice: formatPrice(DAY_PRICE_LIMITS.max),
  accountChangeHold: hours(ACCOUNT_CHANGE_HOLD_HOURS),
  payoutReturnTime: `${PAYOUT_RETURN_DAYS} days`,
  payoutDelay: hours(PAYOUT_DELAY_HOURS),
};
