import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button calls `dismiss` instead of leaving the screen. */
export function useDismissKey(active, dismiss) {
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [active, dismiss]);
}
