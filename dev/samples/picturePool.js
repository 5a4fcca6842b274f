import { link, mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { photos } from '@towfolk/backend/database/schema/photos.js';
import { renderSizes } from '@towfolk/backend/photos/renderSizes.js';
import { isPublicPhoto } from '@towfolk/domain/photos';
import { renderInspectionPicture, renderPortrait, renderTrailerPicture } from './pictures/index.js';

const RENDERERS = {
  listing: renderTrailerPicture,
  avatar: renderPortrait,
  inspection: renderInspectionPicture,
  claim: renderInspectionPicture,
};

/**
 * Draws and stores each picture once. Every use is still a photo of its own, hard-linked to the
 * first, so removing one listing's photo leaves the others'.
 */
export function createPicturePool(photoFiles) {
  const drawn = new Map();
  const pathOf = ({ id, purpose }, size) =>
    join(photoFiles.root, photoFiles.relativePath(id, size, isPublicPhoto(purpose)));

  function draw(purpose, recipe) {
    const key = JSON.stringify([purpose, recipe]);
    if (!drawn.has(key)) drawn.set(key, RENDERERS[purpose](recipe).then(renderSizes));
    return drawn.get(key);
  }

  async function storeFiles(photo, picture) {
    if (!picture.first) {
      await photoFiles.write(photo, picture.files);
      picture.first = photo;
      return;
    }
    await mkdir(dirname(pathOf(photo, 'full')), { recursive: true });
    await Promise.all(
      picture.files.map(([size]) => link(pathOf(picture.first, size), pathOf(photo, size))),
    );
  }

  /** Adds a photo for each recipe, and gives their ids. */
  async function addPhotos(db, recipes, { ownerId, purpose, createdAt }) {
    const pictures = await Promise.all(recipes.map((recipe) => draw(purpose, recipe)));
    const shared = { ownerId, purpose, createdAt, inUse: true };
    const rows = await db
      .insert(photos)
      .values(pictures.map(({ width, height }) => ({ ...shared, width, height })))
      .returning();
    await Promise.all(rows.map((photo, index) => storeFiles(photo, pictures[index])));
    return rows.map(({ id }) => id);
  }

  return { addPhotos };
}
