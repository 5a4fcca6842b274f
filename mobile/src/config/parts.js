/** The arguments of createApp: `apiUrl`, `identityProvider`, `push`, `mapTileUrl`, `storeUrl`. */
export const parts = {};
