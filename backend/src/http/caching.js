export const IMMUTABLE_CACHING = 'public, max-age=31536000, immutable';

/** For a file whose path contains a hash of its content. */
export const setImmutableCaching = (response) => response.set('Cache-Control', IMMUTABLE_CACHING);
