import { randomUUID } from 'node:crypto';
import { plainJpeg } from '../pictures.js';
import { TEST_BANK_ACCOUNTS } from '../trips.js';

const asRenter = (input) => (fixtures) => ({ party: fixtures.renter, ...input });

/** For the routes that end the caller's session. */
const asNewUsers = async ({ api }) => ({ party: await api.signUp(), stranger: await api.signUp() });

const aboutOwner = ({ renter, owner }) => ({ party: renter, params: { personId: owner.id } });

const aboutConversation = ({ renter, booking }) => ({
  party: renter,
  params: { id: booking.conversationId },
});

export const ACCOUNT_REQUESTS = {
  'GET /health': asRenter(),
  'POST /auth/google': async ({ api, renter }) => ({
    party: renter,
    body: { idToken: await api.issuer.issueIdToken(renter) },
  }),
  'POST /auth/sign-out': asNewUsers,
  'GET /me': asRenter(),
  'PATCH /me': async (fixtures) => ({
    ...(await asNewUsers(fixtures)),
    body: { name: 'Sam Rivera', phone: '(512) 555-0199' },
  }),
  'GET /me/closing': asRenter(),
  'DELETE /me': asNewUsers,
  'POST /verification': async ({ api }) => {
    const party = await api.signUp({ idStatus: 'none' });
    const stranger = await api.signUp({ idStatus: 'none' });
    const [frontPhotoId, selfiePhotoId] = await party.uploadPhotos('id', 2);
    return { party, stranger, body: { frontPhotoId, selfiePhotoId } };
  },

  'POST /photos': async ({ renter }) => ({
    party: renter,
    form: { purpose: 'chat', file: new Blob([await plainJpeg()]) },
  }),
  'GET /photos/{id}/{size}': ({ owner, listing }) => ({
    party: owner,
    params: { id: listing.photoIds[0], size: 'card' },
  }),

  'GET /payout-account': asRenter(),
  'PUT /payout-account': asRenter({ body: TEST_BANK_ACCOUNTS.good }),

  'GET /notifications': asRenter(),
  'GET /notifications/unread': asRenter(),
  'POST /notifications/read': asRenter({ body: {} }),
  'GET /notifications/settings': asRenter(),
  'PATCH /notifications/settings': asRenter({
    body: { kind: 'reminder', channel: 'email', enabled: false },
  }),
  'PUT /notifications/push-token': asRenter({ body: { token: 'device-1' } }),

  'POST /conversations': ({ renter, listing }) => ({
    party: renter,
    body: { listingId: listing.id },
  }),
  'GET /conversations': asRenter(),
  'GET /conversations/{id}': aboutConversation,
  'GET /conversations/{id}/messages': aboutConversation,
  'GET /inbox': asRenter(),
  'GET /inbox/unread': asRenter(),

  'GET /blocks': asRenter(),
  'PUT /blocks/{personId}': async (fixtures) => ({
    ...aboutOwner(fixtures),
    ...(await asNewUsers(fixtures)),
  }),
  'DELETE /blocks/{personId}': aboutOwner,
  'POST /reports': ({ renter, owner, booking }) => ({
    party: renter,
    body: { personId: owner.id, conversationId: booking.conversationId, reason: 'harassment' },
  }),
  'POST /support/tickets': ({ renter, booking }) => ({
    party: renter,
    body: {
      id: randomUUID(),
      bookingId: booking.id,
      text: 'Can I change my dates?',
      transcript: [{ from: 'person', text: 'change dates' }],
    },
  }),
};
