const subject = 'paymentMethods';

export const paymentMethodKeys = {
  subject,
  list: [subject],
};
