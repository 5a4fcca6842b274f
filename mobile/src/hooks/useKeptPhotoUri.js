import { useEffect, useState } from 'react';
import { storedPhotoUri } from '../services/photoStorage';

/** Something to show for a kept photo's key, once it is found. */
export function useKeptPhotoUri(key) {
  const [found, setFound] = useState({});
  useEffect(() => {
    let wanted = true;
    if (key) storedPhotoUri(key).then((uri) => wanted && setFound({ key, uri }));
    return () => {
      wanted = false;
    };
  }, [key]);
  return found.key === key ? found.uri : undefined;
}
