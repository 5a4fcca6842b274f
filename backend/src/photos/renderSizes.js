import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { UNREADABLE_PHOTO_MESSAGE } from '@towfolk/domain/photos';
import { invalid } from '../http/refusal.js';
import { isLargeImage, runWithinDecodeBudget } from './decodeBudget.js';
import { encodeSizes, openImage } from './encodeSizes.js';
import { readEncoding } from './readEncoding.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const ENCODER_PATH = fileURLToPath(new URL('encoderProcess.js', import.meta.url));

function refuseUnreadable() {
  throw invalid({ file: UNREADABLE_PHOTO_MESSAGE }, 'photo_unreadable');
}

async function readMetadata(source) {
  const metadata = await openImage(source).metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(metadata.format)) refuseUnreadable();
  return { ...metadata, ...(await readEncoding(source, metadata)) };
}

// glibc's allocator keeps about 60 MB for each thread that has resized a large image.
async function encodeInChildProcess(source) {
  const child = fork(ENCODER_PATH, { execArgv: [], serialization: 'advanced' });
  let reply;
  child.once('message', (message) => {
    reply = message;
    child.disconnect();
  });
  child.send(source);
  const [exitCode, signal] = await once(child, 'exit');
  if (!reply) throw new Error(`The photo encoder exited with ${signal ?? exitCode}`);
  return reply.sizes;
}

/** Each stored size of `source`, a path or a buffer, as an upright JPEG without metadata. */
export async function renderSizes(source) {
  if (!source?.length) refuseUnreadable();
  const metadata = await readMetadata(source);
  const encode = isLargeImage(metadata) ? encodeInChildProcess : encodeSizes;
  return (await runWithinDecodeBudget(metadata, () => encode(source))) ?? refuseUnreadable();
}
