export { Fragment as StackLayer } from 'react';

export const STACK_OPTIONS = { headerShown: false };
