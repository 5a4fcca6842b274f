/** A Badge's props for each ID status. */
export const ID_STATUS_LOOKS = {
  none: { label: 'Not verified', tone: 'neutral', icon: 'shield-outline' },
  pending: { label: 'Pending', tone: 'waiting', icon: 'time' },
  verified: { label: 'Verified', tone: 'good', icon: 'shield-checkmark' },
  rejected: { label: 'Rejected', tone: 'bad', icon: 'alert-circle' },
};
