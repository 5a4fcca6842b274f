const subject = 'places';

export const placeKeys = {
  subject,
  suggestions: (text) => [subject, 'suggestions', text],
  largestCities: (bounds) => [subject, 'largest', bounds],
  publicArea: (lat, lng, pickedCity) => [subject, 'pin', lat, lng, pickedCity],
};
