export * from './Loaded';
export * from './PagedList';
export * from './Pager';
export * from './Screen';
export * from './Sheet';
export * from './TopBar';
export * from './useBottomRoom';
