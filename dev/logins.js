const login = (key, name, about) => ({
  sub: `dev-${key}`,
  email: `${key}@towfolk.test`,
  name,
  about,
});

/** The accounts that the local issuer's chooser offers. */
export const DEV_LOGINS = {
  renter: login('renter', 'Riley Carter', 'Renter, ID verified'),
  host: login('host', 'Hank Morales', 'Host with six trailers in Austin'),
  newcomer: login('newcomer', 'Nora Bennett', 'New to Towfolk, no ID yet'),
};

export const DEV_LEAD_EMAIL = 'lead@towfolk.test';
export const DEV_STAFF_EMAILS = ['agent@towfolk.test', DEV_LEAD_EMAIL];
