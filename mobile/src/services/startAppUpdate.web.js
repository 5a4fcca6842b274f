export const startAppUpdate = () => window.location.reload();
