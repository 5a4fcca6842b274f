import { ROLES } from '../rules.js';

export const REASON = { reason: 'We spoke to both people.' };

let textCount = 0;

/** Text that differs on each call, so that the API never takes a request for a retry. */
export const createUniqueText = () => `This is note ${(textCount += 1)}.`;

export const listParties = ({ trips }) =>
  trips.flatMap((trip) =>
    ROLES.filter((role) => !trip[role].isDeleted).map((role) => ({ trip, role })),
  );

export const listStaffTargets = ({ trips }) => trips.map((trip) => ({ trip, role: 'staff' }));

export const postAsParty = ({ trip, role }, path, body) =>
  trip[role].client.post(`/bookings/${trip.id}/${path}`, body);

export const postAsStaff = ({ trip }, { staff }, path, body) =>
  staff.post(`/staff/bookings/${trip.id}/${path}`, { ...REASON, ...body });
