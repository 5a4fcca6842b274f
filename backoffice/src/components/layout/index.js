export { DetailSkeleton, Loaded, RowsSkeleton } from './Loaded';
export { Columns, Heading, Page } from './Page';
export { Paged, PagedTable } from './Paged';
export { QueueLayout, QueueRow } from './QueueLayout';
