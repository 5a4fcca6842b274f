import { Anchor } from '@mantine/core';
import { createSearchParams, Link } from 'react-router';

export const CityLink = ({ city, period }) => (
  <Anchor component={Link} to={`?${createSearchParams({ ...period, city })}`}>
    {city}
  </Anchor>
);
