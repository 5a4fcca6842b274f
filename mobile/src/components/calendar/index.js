export * from './CalendarCard';
export * from './CalendarLegend';
export * from './DateRangeSheet';
export * from './MomentBoxes';
export * from './MonthCalendar';
export * from './SlotPicker';
export * from './StayPicker';
export * from './TimeChips';
