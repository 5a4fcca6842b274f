import { TRAILER_TYPES } from '@towfolk/domain/catalog';

/** A draft may have no `title`, or no `type` either. */
export const getListingTitle = ({ title, type }) =>
  title || `Untitled ${type ? TRAILER_TYPES[type].noun : 'trailer'}`;
