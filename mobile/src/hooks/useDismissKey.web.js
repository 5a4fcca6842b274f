import { useEffect } from 'react';

const listening = [];

document.addEventListener('keyup', ({ key }) => key === 'Escape' && listening.at(-1)?.());

/** While `active`, Escape calls `dismiss`. As with Android's back button, only the latest one hears it. */
export function useDismissKey(active, dismiss) {
  useEffect(() => {
    if (!active) return undefined;
    listening.push(dismiss);
    return () => listening.splice(listening.indexOf(dismiss), 1);
  }, [active, dismiss]);
}
