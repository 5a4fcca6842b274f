import { useSearchParams } from 'react-router';

const withoutBlanks = (values) => Object.entries(values).filter(([, value]) => value);

/** Filters kept in the page's address, so that a view can be reloaded or sent to a colleague. */
export function useAddressFilters() {
  const [params, setParams] = useSearchParams();
  const filters = Object.fromEntries(params);
  const change = (changes) =>
    setParams(withoutBlanks({ ...filters, ...changes }), { replace: true });
  return [filters, change];
}
