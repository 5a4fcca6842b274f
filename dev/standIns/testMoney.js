const card = (number) => ({
  number,
  expMonth: 12,
  expYear: new Date().getFullYear() + 3,
  cvc: '123',
  zip: '78701',
});

/** The test gateway approves any other valid card too. */
export const TEST_CARDS = {
  good: card('4242424242424242'),
  declined: card('4000000000000002'),
  noFunds: card('4000000000009995'),
  failsAtCapture: card('4000000000000341'),
  settlesSlowly: card('4000000000007726'),
  declinesOffSession: card('4000000000003220'),
};

const bankAccount = (accountNumber) => ({
  holder: 'Test Holder',
  routingNumber: '110000000',
  accountNumber,
  accountType: 'checking',
});

export const TEST_BANK_ACCOUNTS = {
  good: bankAccount('000123456789'),
  failsAtPayout: bankAccount('000111111113'),
  returnsPayout: bankAccount('000111111116'),
};
