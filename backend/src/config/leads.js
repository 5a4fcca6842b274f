/** The leads are STAFF_LEAD_EMAILS, or else the first of STAFF_EMAILS. */
export const isLead = ({ STAFF_LEAD_EMAILS, STAFF_EMAILS }, staffEmail) =>
  (STAFF_LEAD_EMAILS ?? STAFF_EMAILS.slice(0, 1)).includes(staffEmail);
