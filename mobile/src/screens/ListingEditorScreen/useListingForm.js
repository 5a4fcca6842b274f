import { dayIn } from '@towfolk/domain/dates';
import { getDeviceTimeZone, formatCount } from '@towfolk/domain/format';
import { applyDayChanges, findMissing, MAX_LISTING_PHOTOS } from '@towfolk/domain/listings';
import { findBorderErrors } from '@towfolk/domain/places';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useNow } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useOwnListing';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { dropUnchangedEdits, isSameValue, readDraft } from '../../services/listingDrafts';
import { updateListingDraft, useListingDraft } from '../../stores/listingDrafts';
import { useViewer } from '../../stores/session';
import { usePublicArea } from './usePublicArea';

const withoutFields = (byField, changes) =>
  Object.fromEntries(Object.entries(byField).filter(([name]) => !(name.split('.')[0] in changes)));

/**
 * The listing as it stands in the editor. Each keystroke goes straight to the phone's draft, which
 * is the form's only state, so there is nothing to lose when the app closes.
 */
export function useListingForm(id, saved) {
  const ownerId = useViewer().id;
  const edits = useListingDraft(id)?.edits;
  const { values, fields, errors } = useMemo(() => readDraft(saved, edits), [saved, edits]);
  const savedValues = useMemo(() => readDraft(saved).values, [saved]);
  const [refusals, setRefusals] = useState({});
  const [pointedOut, setPointedOut] = useState({});
  const [sought, setSought] = useState(null);
  const scrollRef = useRef(null);

  useEffect(() => {
    dropUnchangedEdits(id);
  }, [id, saved, edits]);

  const edit = (changesFor) =>
    updateListingDraft(id, (draft = { ownerId, edits: {} }) => ({
      ...draft,
      edits: { ...draft.edits, ...changesFor(draft.edits) },
    }));

  function hideErrors(changes) {
    // The server repeats whichever of its refusals still hold.
    setRefusals({});
    setPointedOut((known) => withoutFields(known, changes));
  }

  function updatePhotos(change) {
    edit(
      ({ photos = saved.photos }) =>
        !isSameValue(change(photos), photos) && { photos: change(photos) },
    );
    hideErrors({ photoIds: true });
  }

  const uploads = usePhotoUploads({
    purpose: 'listing',
    limit: MAX_LISTING_PHOTOS,
    saved: { photos: values.photos, update: updatePhotos },
  });
  const area = usePublicArea(values, saved);
  const today = dayIn(useNow(), area.timeZone ?? getDeviceTimeZone());
  const savedSchedule = useSchedule(id, { enabled: Boolean(saved.id) }).data ?? {
    today,
    blocked: {},
    trips: [],
  };

  const uploading = uploads.waitingCount > 0 && {
    photoIds: `${formatCount(uploads.waitingCount, 'photo isn’t', 'photos aren’t')} uploaded yet.`,
  };
  const mistakes = { ...errors, ...refusals };
  const problems = {
    ...findMissing(fields),
    ...findBorderErrors(area.borderCities),
    ...uploading,
    ...mistakes,
  };
  const pointOut = (names) =>
    setPointedOut((known) => ({
      ...known,
      ...Object.fromEntries(names.map((name) => [name, true])),
    }));

  return {
    id,
    saved,
    isDraft: saved.status === 'draft',
    values,
    hasChanges: !isSameValue(values, savedValues),
    /** As it would be once saved. */
    listing: {
      ...saved,
      ...fields,
      ...area,
      today,
      photos: values.photos.filter((photo) => photo.id),
    },
    schedule: { ...savedSchedule, blocked: applyDayChanges(savedSchedule.blocked, values.days) },
    uploads,
    /** What is entered wrongly, by field. `problems` adds all else that stands in the way of publishing. */
    mistakes,
    problems,
    change(changes) {
      edit(() => changes);
      hideErrors(changes);
    },
    /** A field keeps quiet while it is being typed in, and until someone leaves it or tries to go on. */
    errorAt: (name) => (pointedOut[name] ? problems[name] : undefined),
    pointOut,
    noteRefusal: (error) => setRefusals(error.fields ?? {}),
    /** The field to scroll to and focus, once it shows. */
    sought,
    seek: setSought,
    scrollRef,
  };
}
