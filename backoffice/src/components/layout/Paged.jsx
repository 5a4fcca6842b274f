import { Button, Center, Table } from '@mantine/core';
import { Loaded, RowsSkeleton } from './Loaded';

export function MoreButton({ query, label = 'Show more' }) {
  if (!query.hasNextPage) return null;
  return (
    <Center p="sm">
      <Button
        variant="subtle"
        size="sm"
        loading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {query.isFetchNextPageError ? 'That didn’t load. Retry' : label}
      </Button>
    </Center>
  );
}

/** A paged query in each of its states. `children(items)` draws what has loaded. */
export const Paged = ({ query, empty, children }) => (
  <Loaded query={query} skeleton={<RowsSkeleton />}>
    {(items) => (
      <>
        {items.length ? children(items) : empty}
        <MoreButton query={query} />
      </>
    )}
  </Loaded>
);

/** A column is `{ title, cell(item), ...style props }`. `footer(items)` goes below. */
export const PagedTable = ({ query, empty, columns, footer, idField = 'id' }) => (
  <Paged query={query} empty={empty}>
    {(items) => (
      <>
        <Table layout="fixed">
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ title, cell, ...style }) => (
                <Table.Th key={title} {...style}>
                  {title}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {items.map((item) => (
              <Table.Tr key={item[idField]}>
                {columns.map(({ title, cell, ...style }) => (
                  <Table.Td key={title} {...style}>
                    {cell(item)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
        {footer?.(items)}
      </>
    )}
  </Paged>
);
