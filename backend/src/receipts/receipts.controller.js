import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Put,
  StreamableFile,
} from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiProduces } from '@nestjs/swagger';
import { Throttle } from '@nestjs/throttler';
import { receiptDetailsSchema } from '@towfolk/domain/receipts';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { PDF_RATE } from '../pdf/pdfRate.js';
import { ReceiptMailer } from './receiptMailer.js';
import { Receipts } from './receipts.js';

@Controller('bookings/:id/receipt')
@Dependencies(Receipts, ReceiptMailer)
export class ReceiptsController {
  constructor(receipts, receiptMailer) {
    Object.assign(this, { receipts, receiptMailer });
  }

  @Get()
  @Throttle(PDF_RATE)
  @ApiOperation({ summary: 'Download the renter’s receipt' })
  @ApiProduces('application/pdf')
  @ApiOkResponse({ description: 'The receipt.', schema: { type: 'string', format: 'binary' } })
  @Bind(Viewer(), IdParam())
  async downloadPdf(viewer, bookingId) {
    const { fileName, pdf } = await this.receipts.createPdf(bookingId, viewer);
    return new StreamableFile(pdf, {
      type: 'application/pdf',
      disposition: `attachment; filename="${fileName}"`,
    });
  }

  @Get('details')
  @ApiOperation({ summary: 'Read a receipt’s number, company name and job reference' })
  @Bind(Viewer(), IdParam())
  readDetails(viewer, bookingId) {
    return this.receipts.readDetails(bookingId, viewer.id);
  }

  @Put('details')
  @ApiOperation({ summary: 'Set a receipt’s company name and job reference' })
  @Bind(Viewer(), IdParam(), Body({ schema: receiptDetailsSchema }))
  updateDetails(viewer, bookingId, details) {
    return this.receipts.updateDetails(bookingId, viewer.id, details);
  }

  @Post('mail')
  @ApiOperation({ summary: 'E-mail the receipt to its renter' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  requestMail(viewer, bookingId) {
    return this.receiptMailer.requestMail(bookingId, viewer);
  }
}
