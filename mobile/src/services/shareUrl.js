import { getSharePath } from '@towfolk/domain/site';
import { parts } from '../config/parts';

/** A trailer's web page, which has a link preview and needs no app. */
export const getShareUrl = (listingId) => parts.apiUrl + getSharePath(listingId);
