import { useEffect, useEffectEvent } from 'react';
import { useGoBack } from '../components/layout';

/** The screen of a route that exists only for its gate. */
export function ReturnToCaller() {
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    goBack();
  }, []);
  return null;
}
