import { getUnsentListing, readDraft } from '../../services/listingDrafts';
import { useListingDraft } from '../../stores/listingDrafts';

const ROW_FIELDS = ['title', 'type', 'dayPriceCents'];

/** Adds the edits kept on this phone to a fleet row. A published one keeps what renters see. */
export function useEditedTrailer(trailer) {
  const edits = useListingDraft(trailer.id)?.edits;
  if (!edits) return trailer;
  if (trailer.status !== 'draft') return { ...trailer, hasLocalEdits: true };
  const { fields } = readDraft(getUnsentListing(), edits);
  const editedNames = ROW_FIELDS.filter((name) => name in edits && name in fields);
  return {
    ...trailer,
    ...Object.fromEntries(editedNames.map((name) => [name, fields[name]])),
    hasLocalEdits: true,
  };
}
