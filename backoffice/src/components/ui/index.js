export { Drawing, Illustration, Wordmark } from './Drawing';
export { Empty, NoneYet } from './Empty';
export { Facts } from './Facts';
export { Figure } from './Figure';
export { Panel } from './Panel';
export { Quote } from './Quote';
export { Ago, Waiting } from './Times';
