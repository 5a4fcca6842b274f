const subject = 'search';

export const searchKeys = {
  subject,
  nearest: (query) => [subject, 'nearest', query],
  pins: (bounds, criteria) => [subject, 'pins', bounds, criteria],
  atPin: (lat, lng, criteria) => [subject, 'pin', lat, lng, criteria],
  otherListings: (listingId) => [subject, 'host', listingId],
  probe: (omission, query) => [subject, 'probe', omission, query],
  topCities: [subject, 'top-cities'],
  nearbyPrices: (type, lat, lng) => [subject, 'prices', type, lat, lng],
  comparablePrices: (type, lat, lng, exceptId) => [subject, 'prices', type, lat, lng, exceptId],
};
