import { Anchor, Button } from '@mantine/core';
import { IconChartBar, IconDownload } from '@tabler/icons-react';
import { useQuery } from '@tanstack/react-query';
import { getPeriodDates, SUMMED_FIGURES } from '@towfolk/domain/figures';
import { formatFullDay } from '@towfolk/domain/format';
import { downloadFigures, figuresQuery } from '../../api/figures';
import { Heading, Loaded, Page } from '../../components/layout';
import { Empty, Panel } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { ChartPanels } from './ChartPanels';
import { CitiesPanel } from './CitiesPanel';
import { CityAlertsPanel } from './CityAlertsPanel';
import { FiguresTable } from './FiguresTable';
import { PeriodControls } from './PeriodControls';
import { usePeriodFilters } from './usePeriodFilters';

const hasActivity = (week) => SUMMED_FIGURES.some((name) => week[name] !== 0);

function Report({ figures, filters: { city, period, isCurrent } }) {
  const alertsPanel = !city && <CityAlertsPanel period={period} />;
  if (!figures.weeks.some(hasActivity)) {
    return (
      <>
        <Empty
          icon={IconChartBar}
          title="Nothing in these weeks"
          text="Bookings, answered requests and empty searches show up here. Try a longer or another period."
        />
        {alertsPanel}
      </>
    );
  }
  return (
    <>
      <ChartPanels {...figures} />
      {!city && <CitiesPanel period={period} />}
      {alertsPanel}
      <Panel title="By week" note={isCurrent && 'This week isn’t over yet'} flush>
        <FiguresTable
          rows={figures.weeks.toReversed()}
          title="Week of"
          keyField="weekStart"
          renderKey={formatFullDay}
        />
      </Panel>
    </>
  );
}

export default function NumbersPage() {
  const filters = usePeriodFilters();
  const { city, period, changeFilters } = filters;
  const query = useQuery(figuresQuery({ ...period, city }));
  const download = useAction(downloadFigures);
  const { startDate, endDate } = getPeriodDates(period);
  const title = city ? `Numbers for ${city}` : 'Numbers';
  const subtitle = (
    <>
      {formatFullDay(startDate)} – {formatFullDay(endDate)} ·{' '}
      {city ? (
        <Anchor component="button" onClick={() => changeFilters({ city: '' })}>
          Show all cities
        </Anchor>
      ) : (
        'All cities'
      )}
    </>
  );
  return (
    <Page key={city} title={title}>
      <Heading pinned title={title} subtitle={subtitle}>
        <PeriodControls filters={filters} />
        <Button
          variant="default"
          leftSection={<IconDownload size={18} />}
          loading={download.isPending}
          onClick={() => download.mutate({ ...period, city })}
        >
          Download CSV
        </Button>
      </Heading>
      <Loaded query={query}>{(figures) => <Report figures={figures} filters={filters} />}</Loaded>
    </Page>
  );
}
