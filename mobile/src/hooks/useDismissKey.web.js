import { useEffect, useEffectEvent } from 'react';

const listeners = [];

document.addEventListener('keyup', ({ key }) => key === 'Escape' && listeners.at(-1)?.());

/** While `active`, Escape calls `dismiss`. As with Android's back button, the newest listener wins. */
export function useDismissKey(active, dismiss) {
  const handleEscape = useEffectEvent(dismiss);
  useEffect(() => {
    if (!active) return undefined;
    const listener = () => handleEscape();
    listeners.push(listener);
    return () => listeners.splice(listeners.indexOf(listener), 1);
  }, [active]);
}
