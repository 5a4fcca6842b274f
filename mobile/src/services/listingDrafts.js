import { addHours } from '@towfolk/domain/dates';
import { BLANK_LISTING, formValuesOf, readListingForm } from '@towfolk/domain/listings';
import { UNUSED_PHOTO_HOURS } from '@towfolk/domain/photos';
import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { hostingKeys } from '../api/keys';
import { changeBlockedDays, changeListing, createListing, fetchSchedule } from '../api/ownListings';
import { queryClient } from '../api/queryClient';
import { readListingDraft, updateListingDraft, useListingDrafts } from '../stores/listingDrafts';
import { serverNow } from '../stores/serverClock';
import { newId } from './ids';
import { dropPhotos } from './keptPhotos';

export const getUnsentListing = (defaults) => ({
  ...BLANK_LISTING,
  ...defaults,
  status: 'draft',
  photos: [],
  ratingCount: 0,
});

/** Puts a write's reply in the cache, where no older fetch can overtake it. */
export async function cacheReply(queryKey, reply) {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, reply);
}

// A day less than the server keeps an upload that no listing uses.
const UPLOAD_VALID_HOURS = UNUSED_PHOTO_HOURS - 24;

/** Without its `id`, a photo is uploaded again from the phone's copy. */
function resetExpiredUpload(photo) {
  const { key, uploadedAt } = photo;
  const isExpired = uploadedAt && serverNow() > addHours(new Date(uploadedAt), UPLOAD_VALID_HOURS);
  return isExpired ? { key } : photo;
}

/**
 * The editor's `values`, which are the phone's edits laid over the saved listing, and what they
 * read as. Beside the form's own, they hold `photos` and the unsaved changes to blocked `days`.
 */
export function readDraft(listing, edits) {
  const photos = (edits?.photos ?? listing.photos).map(resetExpiredUpload);
  const values = { ...formValuesOf(listing), days: {}, ...edits, photos };
  const photoIds = photos.map(({ id }) => id).filter(Boolean);
  return { values, ...readListingForm({ ...values, photoIds }) };
}

const draftIdsOf = (ownerId) =>
  Object.entries(useListingDrafts.getState())
    .filter(([, draft]) => draft.ownerId === ownerId)
    .map(([id]) => id);

/** The id to list a trailer under: that of a draft which never reached the server, or a new one. */
export function startListing(ownerId) {
  const id = draftIdsOf(ownerId).find((draftId) => readListingDraft(draftId).unsent) ?? newId();
  const defaults = { handoverHours: DEFAULT_HANDOVER_HOURS };
  updateListingDraft(id, (draft) => draft ?? { ownerId, unsent: true, defaults, edits: {} });
  return id;
}

export async function discardDraft(id) {
  const photos = useListingDrafts.getState()[id]?.edits.photos ?? [];
  updateListingDraft(id, () => undefined);
  await dropPhotos(photos);
}

export const discardDraftsOf = (ownerId) => Promise.all(draftIdsOf(ownerId).map(discardDraft));

const filterEntries = (object, keeps) =>
  Object.fromEntries(Object.entries(object).filter(([name, value]) => keeps(name, value)));

/** Forgets the edits that were sent, except those typed over while the call was under way. */
async function settle(id, sent, queryKey, reply) {
  if (!readListingDraft(id)) return;
  await cacheReply(queryKey, reply);
  updateListingDraft(
    id,
    (draft) =>
      draft && {
        ownerId: draft.ownerId,
        edits: filterEntries(draft.edits, (name, value) => value !== sent[name]),
      },
  );
  if (sent.photos && !useListingDrafts.getState()[id]?.edits.photos) await dropPhotos(sent.photos);
}

async function sendFields(id) {
  const { edits, unsent, defaults } = readListingDraft(id) ?? { edits: {} };
  const { fields } = readDraft(
    queryClient.getQueryData(hostingKeys.listing(id)) ?? getUnsentListing(defaults),
    edits,
  );
  const unsaved = { ...defaults, ...edits };
  const changes = filterEntries(
    fields,
    (name) => (name === 'photoIds' ? 'photos' : name) in unsaved,
  );
  if (!unsent && !Object.keys(changes).length) return;
  const listing = await (unsent ? createListing : changeListing)(id, changes);
  const sent = filterEntries(edits, (name, value) =>
    name === 'photos' ? value.length === changes.photoIds?.length : name in changes,
  );
  await settle(id, sent, hostingKeys.listing(id), listing);
}

async function sendDays(id) {
  const days = readListingDraft(id)?.edits.days;
  if (!days) return;
  // Days may have passed, or been booked, while the change waited on the phone.
  const { today, blocked } = await fetchSchedule(id);
  const block = days.block.filter((day) => day >= today);
  const free = days.free.filter((day) => blocked[day] === 'owner');
  await settle(
    id,
    { days },
    hostingKeys.schedule(id),
    await changeBlockedDays(id, { block, free }),
  );
}

let earlierSaves = Promise.resolve();

/**
 * Sends every edit that is valid; the others stay on the phone until they are mended.
 * Saves take turns, so that an older one never lands over a newer.
 */
export function saveDraft(id) {
  const save = earlierSaves.then(() => sendFields(id)).then(() => sendDays(id));
  earlierSaves = save.catch(() => {});
  return save;
}

export const isSameValue = (one, other) => JSON.stringify(one) === JSON.stringify(other);

// The server takes these only as a pair.
const POINT_FIELDS = ['lat', 'lng'];

/**
 * Forgets edits that equal the saved listing: a later save would send them over another phone's
 * change. It waits for saves in flight, since an edit that reverts one of those is a real change.
 */
export async function dropUnchangedEdits(id) {
  await earlierSaves;
  const listing = queryClient.getQueryData(hostingKeys.listing(id));
  const draft = readListingDraft(id);
  if (!listing || !draft) return;
  const savedValues = readDraft(listing).values;
  const isChanged = (name) => !isSameValue(draft.edits[name], savedValues[name]);
  const edits = filterEntries(draft.edits, (name) =>
    POINT_FIELDS.includes(name) ? POINT_FIELDS.some(isChanged) : isChanged(name),
  );
  if (!isSameValue(edits, draft.edits)) updateListingDraft(id, () => ({ ...draft, edits }));
}

/** True for a draft with edits whose listing doesn't exist on the server yet. */
export const isLocalDraft = (draft) =>
  Boolean(draft?.unsent) && Object.keys(draft.edits).length > 0;

/** Creates the viewer's local drafts on the server. Errors are ignored: the editor reports them. */
export function saveUnsentDrafts() {
  const localIds = Object.keys(useListingDrafts.getState()).filter((id) =>
    isLocalDraft(readListingDraft(id)),
  );
  return Promise.allSettled(localIds.map(saveDraft));
}
