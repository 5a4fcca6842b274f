import { Bind, Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { Viewer } from '../http/access.js';
import { AccountClosing } from './accountClosing.js';

@Controller('me')
@Dependencies(AccountClosing)
export class ClosingController {
  constructor(closing) {
    this.closing = closing;
  }

  @Get('closing')
  @ApiOperation({ summary: 'List what blocks the deletion of the caller’s account' })
  @Bind(Viewer())
  preview(viewer) {
    return this.closing.preview(viewer.id);
  }

  @Delete()
  @ApiOperation({ summary: 'Delete the caller’s account' })
  @HttpCode(204)
  @Bind(Viewer())
  close(viewer) {
    return this.closing.close(viewer.id);
  }
}
