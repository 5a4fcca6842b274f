import { useEffect, useState } from 'react';
import { useOnline } from './useOnline';

const resultsByLoader = new Map();

/** `{ data, isError }` of `load`, which imports part of the app. After a failure, the next connection retries. */
export function useDownload(load) {
  const [download, setDownload] = useState({ data: resultsByLoader.get(load) });
  const isOnline = useOnline();
  useEffect(() => {
    if (download.data) return;
    load().then(
      (data) => {
        resultsByLoader.set(load, data);
        setDownload({ data });
      },
      () => setDownload({ isError: true }),
    );
  }, [load, download.data, isOnline]);
  return download;
}
