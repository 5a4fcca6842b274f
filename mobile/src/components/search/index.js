export * from './FilterChips';
export * from './SearchBar';
export * from './SearchSheets';
export * from './TypeChips';
export * from './TypeSummary';
