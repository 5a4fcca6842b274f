import { Global, Module } from '@nestjs/common';
import { PhotoFiles } from './photoFiles.js';
import { PhotoLibrary } from './photoLibrary.js';
import { PhotoLinks } from './photoLinks.js';
import { PhotosController } from './photos.controller.js';
import { PhotoVolume } from './photoVolume.js';

@Global()
@Module({
  controllers: [PhotosController],
  providers: [PhotoFiles, PhotoLibrary, PhotoLinks, PhotoVolume],
  exports: [PhotoLibrary, PhotoLinks, PhotoVolume],
})
export class PhotosModule {}
