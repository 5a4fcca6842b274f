import { useEffect, useEffectEvent, useState } from 'react';
import { findDevicePoint, isLocationAllowed, nameDevicePoint } from '../services/location';
import { choosePlace, followsDevice, useSearchStore } from '../stores/search';
import { prefetchNearestTrailers } from './useSearchResults';

const getPlace = () => useSearchStore.getState().place;

/** Runs `search` from the phone's position if that is allowed and no place was typed. True meanwhile. */
export function useStartAtDevice(search) {
  const [locating, setLocating] = useState(false);
  const prefetchResults = useEffectEvent((point) => prefetchNearestTrailers(point, search));
  useEffect(() => {
    async function findPlace() {
      const point = await findDevicePoint();
      prefetchResults(point);
      return nameDevicePoint(point);
    }

    async function locate() {
      const initialPlace = getPlace();
      if (!followsDevice(initialPlace) || !(await isLocationAllowed())) return;
      setLocating(true);
      const place = await findPlace().finally(() => setLocating(false));
      if (getPlace() === initialPlace) choosePlace(place);
    }
    // Nobody asked for this, so a failure only leaves the screen asking for a place.
    locate().catch(() => {});
  }, []);
  return locating;
}
