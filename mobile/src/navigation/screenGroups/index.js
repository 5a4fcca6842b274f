// A phone has every screen installed. A browser downloads each group on first use.
export * from './help';
export * from './listing';

export function prefetchHelpScreens() {}
