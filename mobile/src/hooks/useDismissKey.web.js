import { useEffect } from 'react';

/** While `active`, Escape calls `dismiss`. */
export function useDismissKey(active, dismiss) {
  useEffect(() => {
    if (!active) return undefined;
    const onKey = ({ key }) => key === 'Escape' && dismiss();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [active, dismiss]);
}
