import { DEV_LOGINS } from '../logins.js';

// Each first name with the seed of its portrait.
const FACES = Object.entries({
  Marcus: 3,
  Elena: 2,
  Dale: 14,
  Priya: 22,
  Tom: 30,
  Renee: 13,
  Luis: 11,
  Carol: 12,
  Andre: 31,
  Jess: 28,
  Walt: 10,
  Maya: 27,
  Ben: 0,
  Gloria: 17,
  Cody: 21,
  Dana: 23,
  Omar: 48,
});

const SURNAMES =
  'Alvarez Brooks Chen Dawson Ellis Foster Garza Hayes Iverson Jackson Kowalski Lindqvist Nguyen Okafor Patel Reyes Sutton Thompson Whitaker'.split(
    ' ',
  );

const fictionalPhone = (serial) => `+151255501${String(serial % 100).padStart(2, '0')}`;

const devPerson = ({ sub, email, name }, portraitSeed) => ({
  googleSub: sub,
  email,
  name,
  phone: fictionalPhone(portraitSeed),
  portraitSeed,
});

/** The newcomer is left out, to be made by a real first sign-in. */
export const DEV_PEOPLE = [devPerson(DEV_LOGINS.renter, 37), devPerson(DEV_LOGINS.host, 57)];

export function personNamed(name, portraitSeed, serial = portraitSeed) {
  const email = `${name.replace(' ', '.')}@towfolk.test`.toLowerCase();
  // The local issuer's chooser uses a typed address as the subject, so anyone can be signed in as.
  return { googleSub: email, email, name, phone: fictionalPhone(serial), portraitSeed };
}

export function inventPerson(serial) {
  const [firstName, portraitSeed] = FACES[serial % FACES.length];
  return personNamed(`${firstName} ${SURNAMES[serial % SURNAMES.length]}`, portraitSeed, serial);
}
