import { Module } from '@nestjs/common';
import { StaffFiguresController } from './figures.controller.js';
import { Figures } from './figures.js';

@Module({ controllers: [StaffFiguresController], providers: [Figures] })
export class FiguresModule {}
