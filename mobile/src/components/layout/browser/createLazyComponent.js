import { useDownload } from '../../../hooks/useDownload';
import { startAppUpdate } from '../../../services/startAppUpdate';

const DOWNLOAD_ERROR = { isTemporary: true, message: 'Check your connection and try again.' };

/**
 * The export `name` of the module that `load` imports on first render. Until then it renders
 * `renderPending(query)`, with a `query` for Pending.
 */
export function createLazyComponent(load, name, renderPending) {
  return function LazyComponent(props) {
    const { data, isError } = useDownload(load);
    // Retry reloads the page, since a deployment may have replaced the file.
    if (!data) return renderPending({ isError, error: DOWNLOAD_ERROR, refetch: startAppUpdate });
    const Component = data[name];
    return <Component {...props} />;
  };
}
