import { size } from '../../theme';
import { Pending } from '../layout';
import { createLazyComponent } from '../layout/browser/createLazyComponent';

const loadLibrary = () => import('react-native-calendars');

/** With lodash and moment, the library is over 100 kB gzipped, so a launch doesn't wait for it. */
export const MonthGrid = createLazyComponent(loadLibrary, 'Calendar', (query) => (
  <Pending query={query} skeleton={[6 * size.target]} />
));

export function prefetchMonthGrid() {
  // A failure shows when a calendar is opened.
  loadLibrary().catch(() => {});
}
