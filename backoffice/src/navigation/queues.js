import {
  IconCreditCardOff,
  IconFlag,
  IconId,
  IconMessages,
  IconReceipt,
  IconScale,
} from '@tabler/icons-react';

/** The queues, keyed as the server counts them. A wait past `targetHours` is marked as late. */
export const QUEUES = {
  ids: { path: '/ids', name: 'ID checks', task: 'to review', icon: IconId, targetHours: 4 },
  tickets: {
    path: '/tickets',
    name: 'Tickets',
    task: 'to answer',
    icon: IconMessages,
    targetHours: 4,
  },
  disputes: {
    path: '/disputes',
    name: 'Disputes',
    task: 'to decide',
    icon: IconScale,
    targetHours: 72,
  },
  bills: { path: '/bills', name: 'Bills', task: 'to decide', icon: IconReceipt, targetHours: 48 },
  reports: {
    path: '/reports',
    name: 'Reports',
    task: 'to look into',
    icon: IconFlag,
    targetHours: 24,
  },
  payments: {
    path: '/payments',
    name: 'Payments',
    task: 'to check',
    icon: IconCreditCardOff,
    targetHours: 24,
  },
};

const URGENT_TICKETS = { ...QUEUES.tickets, name: 'Urgent ticket', targetHours: 0.25 };

export const getTicketQueue = ({ isUrgent }) => (isUrgent ? URGENT_TICKETS : QUEUES.tickets);
