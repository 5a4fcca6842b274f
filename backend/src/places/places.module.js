import { Module } from '@nestjs/common';
import { Gazetteer } from './gazetteer.js';
import { PlacesController } from './places.controller.js';

// It never changes and is slow to build, so every app in a process shares one.
let gazetteer;

@Module({
  controllers: [PlacesController],
  providers: [{ provide: Gazetteer, useFactory: () => (gazetteer ??= new Gazetteer()) }],
  exports: [Gazetteer],
})
export class PlacesModule {}
