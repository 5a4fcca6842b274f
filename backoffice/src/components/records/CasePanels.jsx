import { Group, Stack } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { REPORT_REASONS } from '@towfolk/domain/chat';
import { reportsQuery } from '../../api/reports';
import { ticketsQuery } from '../../api/tickets';
import { formatDate, joinDetails } from '../../utils/format';
import { Paged } from '../layout';
import { NoneYet, Panel } from '../ui';
import { ReportBadge, TicketBadge } from './badges';
import { RecordLink } from './RecordLink';

/** A list beside other things starts short. */
export const SHORT_PAGE = { limit: 5 };

const CasePanel = ({ title, query, none, children }) => (
  <Panel title={title} flush>
    <Paged query={query} empty={<NoneYet>{none}</NoneYet>}>
      {(cases) => (
        <Stack gap="sm" px="lg" pb="lg">
          {cases.map((item) => (
            <Group key={item.id} justify="space-between" wrap="nowrap">
              {children(item)}
            </Group>
          ))}
        </Stack>
      )}
    </Paged>
  </Panel>
);

export const TicketsPanel = ({ filter, title = 'Tickets', none = 'No tickets.' }) => (
  <CasePanel
    title={title}
    none={none}
    query={useInfiniteQuery(ticketsQuery({ ...SHORT_PAGE, ...filter }))}
  >
    {({ id, number, subject, status, person, since }) => (
      <>
        <RecordLink
          to={`/tickets/${id}?view=${filter.view ?? status}`}
          title={subject}
          detail={joinDetails(`#${number}`, filter.userId ? formatDate(since) : person.name)}
        />
        <TicketBadge status={status} />
      </>
    )}
  </CasePanel>
);

export const ReportsPanel = ({ filter, title = 'Reports' }) => (
  <CasePanel
    title={title}
    none="No reports."
    query={useInfiniteQuery(reportsQuery({ ...SHORT_PAGE, ...filter }))}
  >
    {(report) => (
      <>
        <RecordLink
          to={`/reports/${report.id}`}
          title={REPORT_REASONS[report.reason].label}
          detail={joinDetails(formatDate(report.createdAt), `by ${report.reporter.name}`)}
        />
        <ReportBadge report={report} />
      </>
    )}
  </CasePanel>
);
