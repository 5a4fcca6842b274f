import { formatPrice } from '@towfolk/domain/format';
import { listLongRates, MONTH_DAYS, WEEK_DAYS } from '@towfolk/domain/pricing';
import { EditorField } from '../components/EditorField';

const RATES = [
  { field: 'weekPriceCents', period: 'week', days: WEEK_DAYS },
  { field: 'monthPriceCents', period: 'month', days: MONTH_DAYS },
];

function describeRate({ listing, mistakes }, { field, period, days }) {
  const comparison = `By the day, it’s ${formatPrice(listing.dayPriceCents * days)}.`;
  const rate = !mistakes[field] && listLongRates(listing).find(({ name }) => name === period);
  return rate?.savingCents > 0
    ? `${comparison} Renters save ${formatPrice(rate.savingCents)}.`
    : comparison;
}

const LongRateFields = ({ form }) =>
  RATES.map((rate) => (
    <EditorField
      key={rate.field}
      form={form}
      name={rate.field}
      label={`Price per ${rate.period}`}
      optional
      prefix="$"
      suffix={`/${rate.period}`}
      inputMode="decimal"
      hint={describeRate(form, rate)}
    />
  ));

export const longRates = {
  group: 'pricing',
  rank: 5,
  name: 'Week and month prices',
  icon: 'pricetags-outline',
  lead: 'Longer trips pay the cheapest mix of your day, week and month prices.',
  fields: RATES.map(({ field }) => field),
  Fields: LongRateFields,
  summarize: ({ listing }) =>
    listLongRates(listing)
      .map(({ name, priceCents }) => `${formatPrice(priceCents)}/${name}`)
      .join(' · ') || 'Not set',
};
