export * from './FilterChips';
export * from './getRemedyAction';
export * from './SearchBar';
export * from './SearchSheets';
export * from './TypeGrid';
export * from './TypeStrip';
export * from './TypeSummary';
