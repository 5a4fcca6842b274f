import { Children } from 'react';
import { Column, Row } from '../../../components/ui';

/** Lays its children out in equal columns. */
export function TileGrid({ columns = 2, children }) {
  const tiles = Children.toArray(children);
  const times = (count, render) => Array.from({ length: count }, (_, place) => render(place));
  return (
    <Column gap="md">
      {times(Math.ceil(tiles.length / columns), (row) => (
        <Row key={row} gap="md" align="flex-start">
          {times(columns, (column) => (
            <Column key={column} grow>
              {tiles[row * columns + column]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
