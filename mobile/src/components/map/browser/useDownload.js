import { useEffect, useState } from 'react';
import { useOnline } from '../../../hooks/useOnline';

/** The result of `load`, or null until it succeeds. After a failure, the next connection retries. */
export function useDownload(load) {
  const [result, setResult] = useState(null);
  const isOnline = useOnline();
  useEffect(() => {
    if (!result) load().then(setResult, () => {});
  }, [load, result, isOnline]);
  return result;
}
