import { randomUUID } from 'node:crypto';
import { CalendarImports } from '@towfolk/backend/calendars/calendarImports.js';
import { ListingSchedule } from '@towfolk/backend/hosting/listingSchedule.js';
import { ListingEdits } from '@towfolk/backend/listings/listingEdits.js';
import { Maintenance } from '@towfolk/backend/maintenance/maintenance.js';
import { addDays } from '@towfolk/domain/dates';
import { SAMPLE_CALENDAR_URLS } from '../../standIns/sampleCalendars.js';
import { OWN_USE } from './plan.js';

const CAR_HAULER_INDEX = 2;

// In the order of FLEET. Days count from today; a log entry is `[kind, description, cents, day]`.
const UPKEEP = [
  {
    fields: {
      plate: 'TX 482-KLD',
      vin: '4ZEUT1428K1100471',
      tireSize: 'ST205/75R15',
      spareLocation: 'On the left rail, ahead of the fender',
    },
    dueDays: { registration: 12, tires: 96, bearings: 201 },
    log: [
      ['tires', 'Two new radials', 248_00, -86],
      ['bearings', 'Repacked both hubs', 120_00, -164],
      ['registration', '', 54_50, -353],
    ],
  },
  {
    fields: {
      plate: 'TX 917-MRB',
      vin: '4ZEDT1425M1200918',
      tireSize: 'ST235/80R16',
      spareLocation: 'Under the bed, behind the pump box',
    },
    dueDays: { registration: 143, bearings: 240 },
    log: [
      ['repair', 'New pump battery', 189_00, -31],
      ['brakes', 'Shoes and magnets', 410_00, -125],
    ],
  },
  {
    fields: {
      plate: 'TX 305-PWC',
      vin: '4ZECH1822L1300265',
      tireSize: 'ST225/75R15',
      spareLocation: 'On the tongue',
    },
    dueDays: { registration: 230, tires: 58 },
    log: [
      ['repair', 'Straighten the left fender', null, null],
      ['lights', 'LED tail lights', 64_00, -47],
    ],
  },
  {
    fields: {
      plate: 'TX 660-HTA',
      vin: '4ZEEN1229N1400733',
      tireSize: 'ST205/75R15',
      spareLocation: 'Inside, on the front wall',
    },
    dueDays: { registration: 88 },
    log: [],
  },
];

/** Gives the dev host plates, reminders, a service log, a note on blocked days and an import. */
export async function addUpkeep({ app }, { owner, fleet, today }) {
  const maintenance = app.get(Maintenance);
  for (const [index, { fields, dueDays, log }] of UPKEEP.entries()) {
    const { id } = fleet[index];
    await app.get(ListingEdits).change(owner.id, id, fields);
    for (const [kind, day] of Object.entries(dueDays)) {
      await maintenance.setReminder(owner.id, id, kind, addDays(today, day));
    }
    for (const [kind, description, costCents, day] of log) {
      const item = { kind, description, costCents, doneOn: day && addDays(today, day) };
      await maintenance.saveServiceItem(owner.id, id, randomUUID(), item);
    }
  }
  await app.get(ListingSchedule).changeDays(owner.id, fleet[OWN_USE.trailer].id, {
    block: OWN_USE.days.slice(0, 2).map((day) => addDays(today, day)),
    free: [],
    note: 'Mulch for Mom’s yard',
  });
  await app.get(CalendarImports).addImport(owner, fleet[CAR_HAULER_INDEX].id, {
    url: SAMPLE_CALENDAR_URLS.feed,
    name: 'HaulShare',
  });
}
