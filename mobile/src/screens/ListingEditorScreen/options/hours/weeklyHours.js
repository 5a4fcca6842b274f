import {
  DEFAULT_HANDOVER_HOURS,
  DEFAULT_WINDOW,
  listWindows,
  MAX_WINDOWS_PER_DAY,
  SLOT_TIMES,
  WEEKDAYS,
} from '@towfolk/domain/trips';

export const WORKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 0];

/** `hours` with each of `weekdays` given `windows`, in the order that the server stores. */
export const replaceWindows = (hours, weekdays, windows) =>
  [...WEEKDAYS]
    .sort()
    .flatMap((weekday) =>
      weekdays.includes(weekday)
        ? windows.map(({ from, to }) => ({ weekday, from, to }))
        : listWindows(hours, weekday),
    );

export const HOURS_PRESETS = [
  { label: 'Daytime', hours: DEFAULT_HANDOVER_HOURS },
  {
    label: 'After work',
    hours: replaceWindows(DEFAULT_HANDOVER_HOURS, WORKDAYS, [{ from: '17:30', to: '20:00' }]),
  },
  {
    label: 'Any time',
    hours: replaceWindows([], WEEKDAYS, [{ from: SLOT_TIMES[0], to: SLOT_TIMES.at(-1) }]),
  },
];

/** A two-hour window that starts an hour after the last of `windows`, or null if the day is full. */
export function suggestNextWindow(windows) {
  if (windows.length === 0) return DEFAULT_WINDOW;
  const times = SLOT_TIMES.filter((time) => time > windows.at(-1).to).slice(1, 6);
  return times.length > 0 && windows.length < MAX_WINDOWS_PER_DAY
    ? { from: times[0], to: times.at(-1) }
    : null;
}
