/** A phone's settings are all built in. */
export const readServedSettings = () => ({});
