import { getShareUrl } from './shareUrl';
import { showSuccess } from './toasts';

/** Many desktop browsers have no share sheet, so here the link is copied. */
export async function shareTrailer({ id }) {
  try {
    await navigator.clipboard.writeText(getShareUrl(id));
  } catch (cause) {
    throw new Error('The link couldn’t be copied. Copy it from the address bar.', { cause });
  }
  showSuccess('Link copied');
}
