import { useEffect, useState } from 'react';
import { findDevicePlace, isLocationAllowed } from '../services/location';
import { choosePlace, followsDevice, useSearchStore } from '../stores/search';

const getPlace = () => useSearchStore.getState().place;

/** Searches from the phone's position if that is allowed and no place was typed. True meanwhile. */
export function useStartAtDevice() {
  const [locating, setLocating] = useState(false);
  useEffect(() => {
    async function locate() {
      const initialPlace = getPlace();
      if (!followsDevice(initialPlace) || !(await isLocationAllowed())) return;
      setLocating(true);
      const place = await findDevicePlace().finally(() => setLocating(false));
      if (getPlace() === initialPlace) choosePlace(place);
    }
    // Nobody asked for this, so a failure only leaves the screen asking for a place.
    locate().catch(() => {});
  }, []);
  return locating;
}
