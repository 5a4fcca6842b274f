import { SimpleGrid, Stack, Text } from '@mantine/core';
import { formatCount, formatNumber, formatSignedMoney } from '@towfolk/domain/format';
import { Facts, Figure, Panel } from '../../components/ui';
import { FIGURE_FORMATS, formatFigure } from './figureFormats';
import classes from './NumbersPage.module.css';
import { WeeklyChart } from './WeeklyChart';

function describeAcceptance({ acceptedCount, declinedCount, expiredCount }) {
  const requestCount = acceptedCount + declinedCount + expiredCount;
  if (requestCount === 0) return 'No requests to answer';
  return `${formatNumber(acceptedCount)} of ${formatCount(requestCount, 'request')}`;
}

// The first figure of `colors` is the panel's total.
const CHARTS = [
  { colors: { bookingCount: 'brand' }, getNote: () => 'Accepted and paid' },
  { colors: { rentCents: 'brand' }, getNote: () => 'With extras, delivery and bills' },
  { colors: { serviceFeeCents: 'brand' }, getNote: () => 'After refunds' },
  {
    colors: { coverageCents: 'brand', claimsCents: 'bad' },
    getNote: (totals) => (
      <>
        Against{' '}
        <Text span inherit c={totals.claimsCents > 0 ? 'bad' : 'dimmed'} fw={600}>
          {formatFigure(totals, 'claimsCents')} of claims paid
        </Text>
      </>
    ),
  },
  { colors: { taxCents: 'brand' }, getNote: () => 'Collected, less refunded' },
  { colors: { acceptancePercent: 'waiting' }, getNote: describeAcceptance },
  { colors: { medianReplyMinutes: 'waiting' }, getNote: () => 'Median, from request to answer' },
  { colors: { emptySearchCount: 'waiting' }, getNote: () => 'Searches that found nothing' },
];

const RevenuePanel = ({ totals, weeks }) => (
  <Panel title="Net revenue">
    <div className={classes.revenue}>
      <Stack>
        <Figure note="Before the gateway’s fees">{formatFigure(totals, 'revenueCents')}</Figure>
        <Facts
          facts={{
            'Service fees': formatSignedMoney(totals.serviceFeeCents),
            'Coverage income': formatSignedMoney(totals.coverageCents),
            'Claims paid': formatSignedMoney(-totals.claimsCents),
            'Goodwill refunds': formatSignedMoney(-totals.goodwillCents),
          }}
        />
      </Stack>
      <WeeklyChart weeks={weeks} colors={{ revenueCents: 'brand' }} height={200} />
    </div>
  </Panel>
);

export const ChartPanels = ({ totals, weeks }) => (
  <Stack>
    <RevenuePanel totals={totals} weeks={weeks} />
    <SimpleGrid type="container" cols={{ base: 2, '1080px': 4 }}>
      {CHARTS.map(({ colors, getNote }) => {
        const [name] = Object.keys(colors);
        return (
          <Panel key={name} title={FIGURE_FORMATS[name].label}>
            <Figure note={getNote(totals)}>{formatFigure(totals, name)}</Figure>
            <WeeklyChart weeks={weeks} colors={colors} height={140} />
          </Panel>
        );
      })}
    </SimpleGrid>
  </Stack>
);
