import { inSession } from './client';
import { photoFormPart } from './photoFormPart';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads the JPEG at a local `uri` and gives its Photo. `onProgress` gets 0 to 1. */
export async function uploadPhoto(uri, purpose, onProgress, asOwner = inSession()) {
  const form = new FormData();
  form.append('purpose', purpose);
  form.append('file', await photoFormPart(uri));
  return asOwner.post('/photos', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
