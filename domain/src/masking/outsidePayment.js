const OUTSIDE_PAYMENT =
  /\b(?:cash(?:app)?|venmo|zelle|pay ?pal|apple ?pay|google ?pay|western union|money order|wire transfer|bitcoin|(?:personal|cashier['’]?s) check|pay (?:you|me) (?:direct(?:ly)?|in person)|(?:off|outside)(?: of)?[ -](?:the )?(?:app|platform|towfolk))\b/i;

/** Whether a message brings up cash or a payment app. */
export const mentionsOutsidePayment = (text) => OUTSIDE_PAYMENT.test(text);
