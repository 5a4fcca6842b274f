import { TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { useInfiniteQuery } from '@tanstack/react-query';
import { MAX_CITY_LENGTH } from '@towfolk/domain/figures';
import { useState } from 'react';
import { cityFiguresQuery } from '../../api/figures';
import { Paged } from '../../components/layout';
import { NoneYet, Panel } from '../../components/ui';
import { CityLink } from './CityLink';
import { FiguresTable } from './FiguresTable';

const DEBOUNCE_MS = 300;
const PAGE_SIZE = 10;

export function CitiesPanel({ period }) {
  const [sortBy, setSortBy] = useState('rentCents');
  const [searchText, setSearchText] = useState('');
  const [q] = useDebouncedValue(searchText, DEBOUNCE_MS);
  const query = useInfiniteQuery(cityFiguresQuery({ ...period, q, sortBy, limit: PAGE_SIZE }));
  const searchField = (
    <TextInput
      type="search"
      size="sm"
      aria-label="Find a city"
      placeholder="Find a city"
      leftSection={<IconSearch size={16} />}
      maxLength={MAX_CITY_LENGTH}
      value={searchText}
      onChange={({ target }) => setSearchText(target.value)}
    />
  );
  return (
    <Panel title="By city" aside={searchField} flush>
      <Paged query={query} empty={<NoneYet>No such city has figures in these weeks.</NoneYet>}>
        {(cities) => (
          <FiguresTable
            rows={cities}
            title="City"
            keyField="city"
            renderKey={(city) => <CityLink city={city} period={period} />}
            sortBy={sortBy}
            onSort={setSortBy}
          />
        )}
      </Paged>
    </Panel>
  );
}
