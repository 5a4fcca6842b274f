export const upkeep = {
  group: 'management',
  rank: 30,
  name: 'Upkeep',
  icon: 'build-outline',
  route: 'Upkeep',
  summarize: () => 'Reminders and service log',
};
