export * from './CalendarLegend';
export * from './DateRangeSheet';
export * from './MomentBoxes';
export * from './MonthCalendar';
export * from './StayPicker';
