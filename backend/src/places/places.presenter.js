export const cityLabel = ({ city, state }) => `${city}, ${state}`;

export function presentCity(place) {
  const { city, state, lat, lng } = place;
  return { label: cityLabel(place), city, state, lat, lng };
}

export const presentZip = (place) => ({
  ...presentCity(place),
  label: `${cityLabel(place)} ${place.zip}`,
});
