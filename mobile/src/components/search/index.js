export * from './FilterChips';
export * from './SearchBar';
export * from './SearchSheets';
export * from './TypePickers';
export * from './TypeSummary';
