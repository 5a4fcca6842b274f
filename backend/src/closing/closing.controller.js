import { Bind, Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { Viewer } from '../http/access.js';
import { AccountClosing } from './accountClosing.js';

@Controller('me')
@Dependencies(AccountClosing)
export class ClosingController {
  constructor(closing) {
    this.closing = closing;
  }

  @Get('closing')
  @Bind(Viewer())
  preview(viewer) {
    return this.closing.preview(viewer.id);
  }

  @Delete()
  @HttpCode(204)
  @Bind(Viewer())
  close(viewer) {
    return this.closing.close(viewer.id);
  }
}
