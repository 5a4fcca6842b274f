import { randomUUID } from 'node:crypto';
import { plainJpeg } from '../pictures.js';
import { TEST_BANK_ACCOUNTS } from '../trips.js';

const defineRenterRequest = (input) => (fixtures) => ({ party: fixtures.renter, ...input });

/** For the routes that end the caller's session. */
const createNewUserRequest = async ({ api }) => ({
  party: await api.signUp(),
  stranger: await api.signUp(),
});

const buildPersonRequest = ({ renter, owner }) => ({
  party: renter,
  params: { personId: owner.id },
});

const buildConversationRequest = ({ renter, booking }) => ({
  party: renter,
  params: { id: booking.conversationId },
});

export const ACCOUNT_REQUESTS = {
  'GET /health': defineRenterRequest(),
  'POST /auth/google': async ({ api, renter }) => ({
    party: renter,
    body: { idToken: await api.issuer.issueIdToken(renter) },
  }),
  'POST /auth/sign-out': createNewUserRequest,
  'GET /me': defineRenterRequest(),
  'PATCH /me': async (fixtures) => ({
    ...(await createNewUserRequest(fixtures)),
    body: { name: 'Sam Rivera', phone: '(512) 555-0199' },
  }),
  'GET /me/closing': defineRenterRequest(),
  'DELETE /me': createNewUserRequest,
  'POST /verification': async ({ api }) => {
    const party = await api.signUp({ idStatus: 'none' });
    const stranger = await api.signUp({ idStatus: 'none' });
    const [frontPhotoId, selfiePhotoId] = await party.uploadPhotos('id', 2);
    return { party, stranger, body: { frontPhotoId, selfiePhotoId } };
  },
  'GET /verification/checkout': ({ renter }) => ({ party: renter }),
  'PUT /verification/checkout': ({ renter, listing }) => ({
    party: renter,
    body: { listingId: listing.id, startDate: '2027-01-15', endDate: '2027-01-17' },
  }),

  'POST /photos': async ({ renter }) => ({
    party: renter,
    form: { purpose: 'chat', file: new Blob([await plainJpeg()]) },
  }),
  'GET /photos/{id}/{size}': ({ owner, listing }) => ({
    party: owner,
    params: { id: listing.photoIds[0], size: 'card' },
  }),

  'GET /payout-account': defineRenterRequest(),
  'PUT /payout-account': defineRenterRequest({ body: TEST_BANK_ACCOUNTS.good }),

  'GET /notifications': defineRenterRequest(),
  'GET /notifications/unread': defineRenterRequest(),
  'POST /notifications/read': defineRenterRequest({ body: {} }),
  'GET /notifications/settings': defineRenterRequest(),
  'PATCH /notifications/settings': defineRenterRequest({
    body: { kind: 'reminder', channel: 'email', enabled: false },
  }),
  'PUT /notifications/push-token': defineRenterRequest({ body: { token: 'device-1' } }),

  'POST /conversations': ({ renter, listing }) => ({
    party: renter,
    body: { listingId: listing.id },
  }),
  'GET /conversations': defineRenterRequest(),
  'GET /conversations/{id}': buildConversationRequest,
  'GET /conversations/{id}/messages': buildConversationRequest,
  'GET /inbox': defineRenterRequest(),
  'GET /inbox/unread': defineRenterRequest(),

  'GET /blocks': defineRenterRequest(),
  'PUT /blocks/{personId}': async (fixtures) => ({
    ...buildPersonRequest(fixtures),
    ...(await createNewUserRequest(fixtures)),
  }),
  'DELETE /blocks/{personId}': buildPersonRequest,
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
