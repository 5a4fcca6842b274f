import { Bind, Controller, Delete, Dependencies, Get, HttpCode, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { pageQuerySchema } from '@towfolk/domain/input';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/validation.js';
import { PaymentMethods } from './paymentMethods.js';

@Controller('payment-methods')
@Dependencies(PaymentMethods)
export class PaymentMethodsController {
  constructor(paymentMethods) {
    this.paymentMethods = paymentMethods;
  }

  @Get()
  @ApiOperation({ summary: 'List the caller’s saved cards' })
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  listSaved(viewer, query) {
    return this.paymentMethods.listSaved(viewer.id, query);
  }

  @Delete(':id')
  @ApiOperation({ summary: 'Remove a saved card; its trips keep it' })
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  removeSaved(viewer, id) {
    return this.paymentMethods.removeSaved(viewer.id, id);
  }
}
