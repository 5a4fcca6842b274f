import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Dependencies, Injectable, PayloadTooLargeException } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_PHOTO_MEGABYTES } from '@towfolk/domain/photos';
import { MAX_CONCURRENT_UPLOADS } from '@towfolk/domain/quotas';
import { finalize } from 'rxjs';
import { invalid, Refusal, tooMany } from '../http/refusal.js';
import { INCOMING_DIRECTORY } from './photoFiles.js';
import { PhotoVolume } from './photoVolume.js';

const limits = { fileSize: MAX_PHOTO_MEGABYTES * 2 ** 20, files: 1, fields: 4, fieldSize: 1000 };

/** Streams the multipart body's file to the photo volume, and removes it after the handler. */
@Injectable()
@Dependencies(PhotoVolume)
export class PhotoUploadInterceptor {
  #uploadCountsByUserId = new Map();

  constructor(volume) {
    this.volume = volume;
    // Given a string, multer would create the directory even if the volume isn't mounted.
    const dest = (_request, _file, done) => done(null, join(volume.root, INCOMING_DIRECTORY));
    const MultipartInterceptor = FileInterceptor('file', { limits, dest });
    this.multipart = new MultipartInterceptor();
  }

  async intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    await this.volume.assertWritable();
    const reply = await this.volume.runOnVolume(() =>
      this.#countUpload(request.session.user.id, () => this.#receiveFile(context, next)),
    );
    // From here the client waits for the decoder's queue, so its silence isn't a stall.
    request.setTimeout(0);
    // PhotoVolume removes a file that this fails to.
    const removeFile = () => request.file && rm(request.file.path).catch(() => {});
    return reply.pipe(finalize(removeFile));
  }

  async #countUpload(userId, receive) {
    const counts = this.#uploadCountsByUserId;
    const count = counts.get(userId) ?? 0;
    if (count >= MAX_CONCURRENT_UPLOADS) {
      throw tooMany(`You can send ${MAX_CONCURRENT_UPLOADS} photos at a time. Let those finish.`);
    }
    counts.set(userId, count + 1);
    try {
      return await receive();
    } finally {
      if (counts.get(userId) === 1) counts.delete(userId);
      else counts.set(userId, counts.get(userId) - 1);
    }
  }

  async #receiveFile(context, next) {
    try {
      // multer would wait forever for a request that was aborted before it began to listen.
      if (context.switchToHttp().getRequest().destroyed) throw new Error('The body is unreadable');
      return await this.multipart.intercept(context, next);
    } catch (error) {
      if (error instanceof PayloadTooLargeException) {
        const message = `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB.`;
        throw new Refusal(413, 'photo_too_large', message);
      }
      throw invalid({ file: 'Send one photo as multipart form data, in the field “file”.' });
    }
  }
}
