export const cityLabel = ({ city, state }) => `${city}, ${state}`;

export function presentCity(place) {
  const { city, state, lat, lng, timeZone } = place;
  return { label: cityLabel(place), city, state, lat, lng, timeZone };
}

export const presentZip = (place) => ({
  ...presentCity(place),
  label: `${cityLabel(place)} ${place.zip}`,
});
