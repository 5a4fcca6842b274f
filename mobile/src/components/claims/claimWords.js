import { formatMoment, formatMoney, preventLineBreaks } from '@towfolk/domain/format';

const nameOf = (party, { role, otherPerson }) => (party === role ? 'You' : otherPerson.name);

const LOSSES = { never_returned: 'didn’t come back', wreck: 'was wrecked', theft: 'was stolen' };

const describeReport = (claim, booking) =>
  claim.reporter === 'staff'
    ? `Support opened a claim because the trailer ${LOSSES[booking.lossCause ?? 'never_returned']}.`
    : `${nameOf(claim.reporter, booking)} reported ${formatMoney(claim.amountCents)} of damage.`;

/** Where a claim stands, as `{ icon, tone, title, detail }`. */
export function describeClaim(claim, booking) {
  const report = describeReport(claim, booking);
  if (claim.status === 'decided') {
    return { icon: 'checkmark-done', tone: 'good', title: 'Support has decided', detail: report };
  }
  if (claim.status === 'in_review') {
    const review = booking.lossCause
      ? 'looks at both sides'
      : 'compares the pickup and return photos';
    const detail = `${report} An agent ${review}, then tells you both.`;
    return { icon: 'search', tone: 'waiting', title: 'Support is reviewing it', detail };
  }
  const deadline = preventLineBreaks(formatMoment(claim.answerBy, booking.timeZone));
  return claim.respondent === booking.role
    ? {
        icon: 'alert',
        tone: 'bad',
        title: 'Tell your side',
        detail: `${report} Answer by ${deadline}, or support may decide without you.`,
      }
    : {
        icon: 'time-outline',
        tone: 'waiting',
        title: `Waiting for ${booking.otherPerson.name}`,
        detail: `${report} They have until ${deadline} to answer, then support decides.`,
      };
}
