export const SERVICE_ICONS = {
  registration: 'document-text',
  tires: 'disc',
  bearings: 'cog',
  brakes: 'stop-circle',
  lights: 'bulb',
  repair: 'hammer',
  other: 'build',
};
