import { photoNamed } from './bookings';
import { HANK } from './conversations';
import { VERIFIED_USER } from './renderApp';

const PHOTO = photoNamed('3b0c6f0e-52a4-4a53-9d0c-6f2b8f6b1a21');

const SUMMARY = {
  ...{ id: 'trailer-1', type: 'utility', title: '12 ft with ramp gate', approxCity: 'Austin, TX' },
  ...{ dayPriceCents: 40_00, ratingAvg: 5, ratingCount: 1 },
};

const SPECS_AND_TERMS = {
  ...{ lengthFt: 12, capacityLb: 3000, hitch: 'ball_2in', specs: {} },
  ...{ emptyWeightLb: null, deckWidthIn: null, brakes: null, plug: null },
  ...{ weekPriceCents: null, monthPriceCents: null, instantBook: false, usualReplyMinutes: null },
};

const PUBLIC_FIELDS = {
  ...SUMMARY,
  ...SPECS_AND_TERMS,
  ...{ ownerId: HANK.id, owner: HANK, status: 'active', unbookableReason: null },
  ...{ description: 'Light and tidy.', rules: 'No scrap.', gear: ['straps'], axles: null },
  ...{ photoIds: [PHOTO.id], photos: [PHOTO] },
  ...{ lat: 30.27, lng: -97.74, state: 'TX', timeZone: 'America/Chicago', today: '2027-01-05' },
  ...{ minDays: 1, minCoverageTier: 'none', handoverTime: '09:00', handoverHours: [] },
  ...{ selfService: false, fees: [], extras: [], delivery: null },
};

export const LISTING = { ...PUBLIC_FIELDS, taxRate: null };

export const OWN_LISTING = {
  ...PUBLIC_FIELDS,
  ...{ id: 'own-trailer', ownerId: VERIFIED_USER.id, takedownReason: null, missing: {} },
  ...{ publicLat: 30.27, publicLng: -97.74, pickedCity: '', address: '', pickupNotes: '' },
  ...{ accessCode: '', plate: '', vin: '', tireSize: '', spareLocation: '' },
  ...{ createdAt: '2026-03-01T12:00:00Z', updatedAt: '2026-03-01T12:00:00Z' },
};

export const LISTING_CARD = {
  ...SUMMARY,
  ...SPECS_AND_TERMS,
  photoUrl: PHOTO.cardUrl,
  deliveryCents: null,
  deliveryZip: null,
};

export const FLEET_TRAILER = {
  ...SUMMARY,
  ...{ photoUrl: PHOTO.thumbUrl, status: 'active', unbookableReason: null, takedownReason: null },
  ...{ missingCount: 0, nextTrip: null, earnedCents: 360_00, serviceCents: 0, bookedDays: 9 },
};
