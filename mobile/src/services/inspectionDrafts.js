import { photosOf } from '@towfolk/domain/inspections';
import {
  addPlaceholders,
  draftsBy,
  forgetDraft,
  hasPlaceholder,
  removePlaceholders,
  reviseDraft,
} from '../stores/inspectionDrafts';
import { newId } from './ids';
import { dropPhotos, keepPhoto } from './keptPhotos';
import { convertAsset, pickAssets } from './pickPhotos';

/** A draft holds one photo of each side, so a new one replaces it. */
async function fillPlaceholder(draft, placeholder, asset) {
  const converted = await convertAsset(asset);
  if (!converted) return removePlaceholders([placeholder]);
  const photo = { ...(await keepPhoto(converted)), side: placeholder.side };
  const wasDraftDiscarded = !hasPlaceholder(placeholder);
  if (wasDraftDiscarded) return dropPhotos([photo]);

  let replacedPhotos;
  const saving = reviseDraft(draft, ({ photos }) => {
    replacedPhotos = photo.side === 'extra' ? [] : photosOf(photos, photo.side);
    return { photos: [...photos.filter((other) => !replacedPhotos.includes(other)), photo] };
  });
  removePlaceholders([placeholder]);
  await saving;
  return dropPhotos(replacedPhotos);
}

/** Asks for at most one photo for each of `sides`. Each has a placeholder until it is in the draft. */
export async function addDraftPhotos(draft, sides, source) {
  const assets = await pickAssets({ source, limit: sides.length });
  if (assets.length === 0) return;
  const placeholders = assets.map((_, index) => ({ id: newId(), side: sides[index], draft }));
  addPlaceholders(placeholders);
  try {
    await reviseDraft(draft);
    for (const [index, asset] of assets.entries()) {
      await fillPlaceholder(draft, placeholders[index], asset);
    }
  } finally {
    removePlaceholders(placeholders);
  }
}

export async function removeDraftPhoto(draft, photo) {
  await reviseDraft(draft, ({ photos }) => ({
    photos: photos.filter(({ key }) => key !== photo.key),
  }));
  await dropPhotos([photo]);
}

export async function discardDraft(draft) {
  await dropPhotos((await forgetDraft(draft)).photos);
}

export const discardInspectionDraftsOf = (authorId) =>
  Promise.all(draftsBy(authorId).map(discardDraft));
