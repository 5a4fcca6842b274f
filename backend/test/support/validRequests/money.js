const defineLeadRequest =
  (request) =>
  ({ renter, lead }) => ({ party: renter, staff: lead, ...request });

export const MONEY_REQUESTS = {
  'GET /staff/tax-rates': defineLeadRequest(),
  'PUT /staff/tax-rates/{state}': defineLeadRequest({
    params: { state: 'OK' },
    body: { name: 'Sales tax', ratePercent: 8.25 },
  }),
};
