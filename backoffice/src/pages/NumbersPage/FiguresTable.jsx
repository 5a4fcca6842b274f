import { Table, UnstyledButton } from '@mantine/core';
import { SUMMED_FIGURES } from '@towfolk/domain/figures';
import { FIGURE_FORMATS, formatFigure } from './figureFormats';
import classes from './NumbersPage.module.css';

const COLUMN_NAMES = Object.keys(FIGURE_FORMATS).filter((name) => FIGURE_FORMATS[name].heading);

function ColumnHeader({ name, isSorted, onSort }) {
  const { heading } = FIGURE_FORMATS[name];
  return (
    <Table.Th ta="right" aria-sort={isSorted ? 'descending' : undefined}>
      {onSort && SUMMED_FIGURES.includes(name) ? (
        <UnstyledButton className={classes.sortButton} onClick={() => onSort(name)}>
          {isSorted && <span aria-hidden>↓&nbsp;</span>}
          {heading}
        </UnstyledButton>
      ) : (
        heading
      )}
    </Table.Th>
  );
}

/** The first column has the title `title`, and shows `renderKey(row[keyField])`. */
export const FiguresTable = ({ rows, title, keyField, renderKey, sortBy, onSort }) => (
  <Table.ScrollContainer type="native" minWidth={0} tabIndex={0}>
    <Table tabularNums fz="sm" horizontalSpacing={6} className={classes.table}>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{title}</Table.Th>
          {COLUMN_NAMES.map((name) => (
            <ColumnHeader key={name} name={name} isSorted={name === sortBy} onSort={onSort} />
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={row[keyField]}>
            <Table.Td fw={600}>{renderKey(row[keyField])}</Table.Td>
            {COLUMN_NAMES.map((name) => (
              <Table.Td key={name} ta="right" c={row[name] ? undefined : 'dimmed'}>
                {formatFigure(row, name)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  </Table.ScrollContainer>
);
