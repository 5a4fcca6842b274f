import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While `active`, Android's back button calls `dismiss` instead of leaving the screen. */
export function useDismissKey(active, dismiss) {
  // The newest subscription handles the press, so a re-render must not subscribe again.
  const handleBackPress = useEffectEvent(() => {
    dismiss();
    return true;
  });
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [active]);
}
