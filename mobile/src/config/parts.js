/** What the entry point handed to createApp: `apiUrl`, `identityProvider`, `push`, `mapTileUrl`. */
export const parts = {};
