import { prepareHelpMatcher } from '@towfolk/domain/help';
import { useEffect } from 'react';

/** Trains Help's matcher between frames, while the person is still typing. */
export function usePreparedHelpMatcher() {
  useEffect(() => {
    let timer = setTimeout(function prepareSlice() {
      if (!prepareHelpMatcher()) timer = setTimeout(prepareSlice);
    });
    return () => clearTimeout(timer);
  }, []);
}
