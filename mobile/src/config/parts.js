/** The arguments of createApp: `apiUrl`, `basePath`, `identityProvider`, `push`, `mapTileUrl`, `storeUrl`. */
export const parts = {};
