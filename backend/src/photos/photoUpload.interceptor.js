import { Injectable, PayloadTooLargeException } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { MAX_PHOTO_MEGABYTES } from '@towfolk/domain/photos';
import { invalid, Refusal } from '../http/refusal.js';

const limits = { fileSize: MAX_PHOTO_MEGABYTES * 2 ** 20, files: 1, fields: 4, fieldSize: 1000 };

/** Reads the multipart body, and names the limit when a file is past it. */
@Injectable()
export class PhotoUploadInterceptor extends FileInterceptor('file', { limits }) {
  async intercept(context, next) {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      throw error instanceof PayloadTooLargeException
        ? new Refusal(413, 'photo_too_large', `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB.`)
        : invalid({ file: 'Send one photo as multipart form data, in the field “file”.' });
    }
  }
}
