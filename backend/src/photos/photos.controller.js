import { promisify } from 'node:util';
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Post,
  Query,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { ApiConsumes } from '@nestjs/swagger';
import { photoUploadSchema } from '@towfolk/domain/photos';
import { OpenToGuests, Viewer } from '../http/access.js';
import { forbidden, notFound } from '../http/refusal.js';
import { IdParam } from '../http/validation.js';
import { photoSignatureSchema, photoSizeSchema } from './dto/photoRequests.js';
import { PhotoFiles } from './photoFiles.js';
import { PhotoLibrary } from './photoLibrary.js';
import { PhotoLinks } from './photoLinks.js';
import { PhotoUploadInterceptor } from './photoUpload.interceptor.js';

@Controller('photos')
@Dependencies(PhotoLibrary, PhotoLinks, PhotoFiles)
export class PhotosController {
  constructor(library, links, files) {
    Object.assign(this, { library, links, files });
  }

  @Post()
  @ApiConsumes('multipart/form-data')
  @UseInterceptors(PhotoUploadInterceptor)
  @Bind(Viewer(), UploadedFile(), Body({ schema: photoUploadSchema }))
  async upload(viewer, file, { purpose }) {
    const photo = await this.library.store(file?.buffer, { ownerId: viewer.id, purpose });
    return this.links.record(photo);
  }

  @Get(':id/:size')
  @OpenToGuests()
  @Bind(
    IdParam(),
    Param('size', { schema: photoSizeSchema }),
    Query({ schema: photoSignatureSchema }),
    Res(),
  )
  async serve(id, size, query, response) {
    const isPublic = !query.signature;
    if (!isPublic && !this.links.isLive(id, query)) {
      throw forbidden('link_expired', 'This photo link has expired. Reload to get a new one.');
    }
    const caching = isPublic ? 'public, max-age=31536000, immutable' : 'private, max-age=3600';
    const sendFile = promisify(response.sendFile.bind(response));
    await sendFile(this.files.relativePath(id, size, isPublic), {
      root: this.files.root,
      headers: { 'Cache-Control': caching },
    }).catch(() => {
      throw notFound('photo');
    });
  }
}
