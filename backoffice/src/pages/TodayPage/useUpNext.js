import { useInfiniteQuery } from '@tanstack/react-query';
import { REPORT_REASONS } from '@towfolk/domain/chat';
import { addHours } from '@towfolk/domain/dates';
import { describeOperation } from '@towfolk/domain/staff';
import { billsQuery } from '../../api/bills';
import { waitingIdsQuery } from '../../api/ids';
import { failedPaymentsQuery } from '../../api/payments';
import { reportsQuery } from '../../api/reports';
import { ticketsQuery } from '../../api/tickets';
import { disputesQuery } from '../../api/trips';
import { getTicketQueue, QUEUES } from '../../navigation/queues';

const TASKS_SHOWN = 8;

/** How an item of each queue reads as a task. */
const TASKS = {
  ids: ({ submittedAt, person }) => ({
    since: submittedAt,
    title: 'Check an ID',
    people: [person],
  }),
  tickets: ({ since, subject, person, isUrgent }) => ({
    since,
    title: subject,
    people: [person],
    isUrgent,
    queue: getTicketQueue({ isUrgent }),
  }),
  disputes: ({ claim, title, renter, owner }) =>
    claim.actions.includes('decide') && { since: claim.createdAt, title, people: [renter, owner] },
  bills: ({ bill, title, renter, owner }) => ({
    since: bill.escalatedAt,
    title,
    people: [renter, owner],
  }),
  reports: ({ createdAt, reason, person }) => ({
    since: createdAt,
    title: REPORT_REASONS[reason].label,
    people: [person],
  }),
  payments: (operation) => ({
    since: operation.createdAt,
    title: `${describeOperation(operation)} ${operation.canRetry ? 'failed' : 'is unanswered'}`,
    people: [operation.person],
    path: QUEUES.payments.path,
  }),
};

const tasksIn = (key, items) =>
  items.flatMap((item) => {
    const [queue, task] = [QUEUES[key], TASKS[key](item)];
    return task ? { id: item.id, queue, path: `${queue.path}/${item.id}`, ...task } : [];
  });

const dueAt = ({ since, queue, isUrgent }) => (isUrgent ? 0 : addHours(since, queue.targetHours));

/** The heads of all the queues as one query, urgent tickets and then the soonest due first. */
export function useUpNext() {
  const queries = Object.entries({
    ids: useInfiniteQuery(waitingIdsQuery),
    tickets: useInfiniteQuery(ticketsQuery({ view: 'waiting' })),
    disputes: useInfiniteQuery(disputesQuery),
    bills: useInfiniteQuery(billsQuery),
    reports: useInfiniteQuery(reportsQuery()),
    payments: useInfiniteQuery(failedPaymentsQuery),
  });
  const missing = queries.map(([, query]) => query).filter(({ data }) => !data);
  if (missing.length) {
    const error = missing.find(({ isError }) => isError)?.error;
    return {
      error,
      isError: Boolean(error),
      refetch: () => missing.map((query) => query.refetch()),
    };
  }
  const tasks = queries.flatMap(([key, { data }]) => tasksIn(key, data));
  return { data: tasks.sort((one, other) => dueAt(one) - dueAt(other)).slice(0, TASKS_SHOWN) };
}
