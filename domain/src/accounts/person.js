export const ID_STATUSES = ['none', 'pending', 'verified', 'rejected'];

export const hasCompleteProfile = (user) => Boolean(user.name && user.phone);

/** "(512) 555-0142" from "+15125550142". */
export const formatPhone = (phone) => phone.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
