export { Calendar as MonthGrid } from 'react-native-calendars';

export function prefetchMonthGrid() {}
