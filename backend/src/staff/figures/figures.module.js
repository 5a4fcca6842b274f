import { Module } from '@nestjs/common';
import { StaffFiguresController } from './figures.controller.js';
import { Figures } from './figures.js';
import { Rollups } from './rollups.js';

@Module({ controllers: [StaffFiguresController], providers: [Figures, Rollups] })
export class FiguresModule {}
