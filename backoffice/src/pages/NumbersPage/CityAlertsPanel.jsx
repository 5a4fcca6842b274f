import { Progress, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { CITY_RADIUS_MI } from '@towfolk/domain/cityAlerts';
import { formatNumber } from '@towfolk/domain/format';
import { cityAlertsQuery } from '../../api/figures';
import { Paged } from '../../components/layout';
import { NoneYet, Panel } from '../../components/ui';
import { CityLink } from './CityLink';
import classes from './NumbersPage.module.css';

const PAGE_SIZE = 6;

const Ranking = ({ cities, period }) => (
  <ol className={classes.ranking}>
    {cities.map(({ city, userCount }) => (
      <li key={city}>
        <CityLink city={city} period={period} />
        <Progress value={(100 * userCount) / cities[0].userCount} color="waiting" aria-hidden />
        <Text size="sm" ta="right">
          {formatNumber(userCount)} {userCount === 1 ? 'person' : 'people'}
        </Text>
      </li>
    ))}
  </ol>
);

/** The open alerts, whatever `period` is. The cities' links keep it. */
export function CityAlertsPanel({ period }) {
  const query = useInfiniteQuery(cityAlertsQuery({ limit: PAGE_SIZE }));
  return (
    <Panel
      title="Where people are waiting now"
      note={`They asked to hear of a trailer within ${CITY_RADIUS_MI} miles`}
      flush
    >
      <Paged query={query} empty={<NoneYet>No one is waiting for a trailer.</NoneYet>}>
        {(cities) => <Ranking cities={cities} period={period} />}
      </Paged>
    </Panel>
  );
}
