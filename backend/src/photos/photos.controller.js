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
import { ApiBody, ApiConsumes, ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { photoUploadSchema } from '@towfolk/domain/photos';
import { Database } from '../database/database.js';
import { OpenToGuests, Viewer } from '../http/access.js';
import { forbidden, notFound } from '../http/refusal.js';
import { IdParam, parseOrRefuse } from '../http/validation.js';
import { Quotas } from '../quotas/quotas.js';
import { PHOTO_UPLOAD_FORM, photoSignatureSchema, photoSizeSchema } from './dto/photoRequests.js';
import { PhotoFiles } from './photoFiles.js';
import { PhotoLibrary } from './photoLibrary.js';
import { PhotoLinks } from './photoLinks.js';
import { PhotoUploadInterceptor } from './photoUpload.interceptor.js';
import { createVolumeRefusal, PhotoVolume } from './photoVolume.js';

@Controller('photos')
@Dependencies(PhotoLibrary, PhotoLinks, PhotoFiles, PhotoVolume, Database, Quotas)
export class PhotosController {
  constructor(library, links, files, volume, database, quotas) {
    Object.assign(this, { library, links, files, volume, database, quotas });
  }

  @Post()
  @ApiOperation({ summary: 'Upload a photo' })
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: PHOTO_UPLOAD_FORM })
  @UseInterceptors(PhotoUploadInterceptor)
  @Bind(Viewer(), UploadedFile(), Body())
  async upload(viewer, file, form) {
    const { purpose } = parseOrRefuse(photoUploadSchema, form);
    await this.quotas.consume(this.database.db, viewer, 'photos');
    const photo = await this.library.store(file?.path, { ownerId: viewer.id, purpose });
    return this.links.presentUpload(photo);
  }

  @Get(':id/:size')
  @ApiOperation({ summary: 'Download a photo; a private one needs its signed link' })
  @ApiProduces('image/jpeg')
  @ApiOkResponse({ description: 'The image.', schema: { type: 'string', format: 'binary' } })
  @OpenToGuests()
  // One screen loads dozens, with no session to tell the people behind an address apart.
  @SkipThrottle()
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
    await this.files.sendFile(response, { id, size, isPublic }).catch(() => {
      throw this.volume.isWritable ? notFound('photo') : createVolumeRefusal();
    });
  }
}
