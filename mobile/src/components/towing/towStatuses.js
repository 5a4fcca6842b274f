export const TOW_STATUSES = {
  within: { tone: 'good', icon: 'checkmark-circle', verdict: 'Within your vehicle’s ratings' },
  over: { tone: 'bad', icon: 'warning', verdict: 'Not a match for your setup' },
  unknown: { tone: 'waiting', icon: 'help-circle', verdict: 'Some figures are missing' },
};
