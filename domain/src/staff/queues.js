/** A queue is counted no further, so that counting costs the same however long it is. */
export const MAX_QUEUE_COUNT = 1000;

export const formatQueueCount = (count) =>
  count < MAX_QUEUE_COUNT ? String(count) : `${MAX_QUEUE_COUNT - 1}+`;
