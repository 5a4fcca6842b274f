import { IconReceiptTax } from '@tabler/icons-react';
import { useInfiniteQuery } from '@tanstack/react-query';
import { taxRatesQuery } from '../../api/finance';
import { Columns, Heading, Page, PagedTable } from '../../components/layout';
import { Empty, Panel } from '../../components/ui';
import { ExportPanel } from './ExportPanel';
import { AddRateButton, EditRateButton } from './RateButtons';

const COLUMNS = [
  { title: 'State', w: 80, cell: ({ state }) => <b>{state}</b> },
  { title: 'Name', cell: ({ name }) => name },
  { title: 'Rate', w: 90, cell: ({ ratePercent }) => (ratePercent ? `${ratePercent}%` : 'Off') },
  {
    title: 'Applies to',
    cell: ({ includesFees }) => (includesFees ? 'The whole price' : 'What the host charges'),
  },
  {
    title: 'Action',
    w: 110,
    ta: 'right',
    // The key gives the form new defaults after a save.
    cell: (rate) => <EditRateButton key={JSON.stringify(rate)} rate={rate} />,
  },
];

const EMPTY = (
  <Empty
    icon={IconReceiptTax}
    title="No tax is charged yet"
    text="Add a state’s rate, and new bookings of trailers there include it."
    py={64}
  />
);

export function TaxPage() {
  const query = useInfiniteQuery(taxRatesQuery);
  return (
    <Page title="Tax">
      <Heading
        title="Tax"
        subtitle="By the trailer’s state. A booking keeps the rate that it was requested at."
      >
        {query.data && <AddRateButton takenStates={query.data.map(({ state }) => state)} />}
      </Heading>
      <Columns side={<ExportPanel />}>
        <Panel flush>
          <PagedTable query={query} columns={COLUMNS} empty={EMPTY} idField="state" />
        </Panel>
      </Columns>
    </Page>
  );
}
