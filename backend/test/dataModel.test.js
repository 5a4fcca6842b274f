import { joinConversation } from './support/chat.js';
import { plainJpeg } from './support/pictures.js';
import { useTestApi } from './support/testApi.js';
import { createCompletedTrip, createInspectedTrip } from './support/validRequests/fixtures.js';

const api = useTestApi();

// Released apps read these, so a reply may gain fields but never lose one.
const REQUIRED_FIELDS = {
  User: 'id googleSub name phone photoUrl idStatus idRejectReason payoutAccountId pushTokens createdAt',
  Listing:
    'id ownerId type title description capacityLb lengthFt hitch dayPriceCents minDays rules photoIds lat lng approxCity status ratingAvg ratingCount',
  Booking:
    'id listingId renterId ownerId startDate endDate days coverageTier subtotalCents coverageCents serviceFeeCents totalCents payoutCents paymentRef status createdAt respondBy refundCents actions',
  Inspection: 'id bookingId kind photoIds notes checklist renterConfirmedAt ownerConfirmedAt',
  Conversation: 'id listingId participantIds bookingId kind',
  Message: 'id conversationId senderId text photoId sentAt',
  Review: 'id bookingId authorId subjectId listingId stars text published createdAt',
  Payout: 'id ownerId bookingId amountCents status paidAt',
  Photo: 'id ownerId url width height',
};

let replies;

beforeAll(async () => {
  const { renter, owner, listing, booking, inspection } = await createInspectedTrip(api);
  const participant = await joinConversation(renter, booking.conversationId);
  const completed = await createCompletedTrip(api);
  const review = { bookingId: completed.booking.id, stars: 5, text: 'Towed well.' };
  replies = {
    User: (await owner.get('/me')).body,
    Listing: (await api.guest.get(`/listings/${listing.id}`)).body,
    Booking: booking,
    Inspection: inspection,
    Conversation: await participant.view(),
    Message: await participant.say('Hello'),
    Review: (await completed.renter.post('/reviews', review)).body,
    Payout: (await owner.get('/payouts')).body.items[0],
    Photo: (await owner.upload('listing', await plainJpeg())).body,
  };
});

test.each(Object.entries(REQUIRED_FIELDS))('a %s has the data model’s fields', (entity, fields) => {
  expect(fields.split(' ').filter((field) => !(field in replies[entity]))).toEqual([]);
});
