import { size } from '../../theme';
import { Pending } from '../layout';
import { createLazyComponent } from '../layout/browser/createLazyComponent';

/** With lodash and moment, the library is over 100 kB gzipped, so it is downloaded on first use. */
export const MonthGrid = createLazyComponent(
  () => import('react-native-calendars'),
  'Calendar',
  (query) => <Pending query={query} skeleton={[6 * size.target]} />,
);
