import { draftsBy, forgetDraft, reviseDraft } from '../stores/inspectionDrafts';
import { dropPhotos, keepPhoto } from './keptPhotos';
import { pickPhotos } from './pickPhotos';

/** Asks for photos, one for each of `sides` at most, and keeps them in the draft. Gives their count. */
export async function addDraftPhotos(draft, sides, source) {
  const picked = await pickPhotos({ source, limit: sides.length });
  for (const [place, photo] of picked.entries()) {
    const kept = { ...(await keepPhoto(photo)), side: sides[place] };
    await reviseDraft(draft, ({ photos }) => ({ photos: [...photos, kept] }));
  }
  return picked.length;
}

export async function removeDraftPhoto(draft, photo) {
  await reviseDraft(draft, ({ photos }) => ({
    photos: photos.filter(({ key }) => key !== photo.key),
  }));
  await dropPhotos([photo]);
}

export async function replaceDraftPhoto(draft, photo, source) {
  if (await addDraftPhotos(draft, [photo.side], source)) await removeDraftPhoto(draft, photo);
}

export async function discardDraft(draft) {
  await forgetDraft(draft);
  await dropPhotos(draft.photos);
}

export const discardInspectionDraftsOf = (authorId) =>
  Promise.all(draftsBy(authorId).map(discardDraft));
