/** `verdict` titles the whole tow check, and `label` one of its checks. */
export const TOW_STATUSES = {
  within: {
    tone: 'good',
    icon: 'checkmark-circle',
    label: 'Within',
    verdict: 'Within your vehicle’s ratings',
  },
  likely: {
    tone: 'waiting',
    icon: 'thumbs-up',
    label: 'Likely',
    verdict: 'Likely, check your label',
  },
  unknown: {
    tone: 'waiting',
    icon: 'help-circle',
    label: 'Unknown',
    verdict: 'Some figures are missing',
  },
  warning: {
    tone: 'brand',
    icon: 'alert-circle',
    label: 'Check first',
    verdict: 'Check the braking first',
  },
  depends: {
    tone: 'brand',
    icon: 'alert-circle',
    label: 'Depends on loading',
    verdict: 'Depends on loading',
  },
  over: { tone: 'bad', icon: 'warning', label: 'Over', verdict: 'Not a match for your setup' },
};

export const FIT_STATUSES = {
  fits: TOW_STATUSES.within,
  conditional: { tone: 'waiting', icon: 'checkmark-circle-outline' },
  unknown: TOW_STATUSES.unknown,
  over: TOW_STATUSES.over,
};
