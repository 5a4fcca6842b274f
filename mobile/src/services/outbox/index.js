export * from './items';
export * from './useOutboxItems';
