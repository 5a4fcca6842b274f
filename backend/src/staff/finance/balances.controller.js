import { Controller, Dependencies } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { formatMoney } from '@towfolk/domain/format';
import { balanceReductionSchema } from '@towfolk/domain/staff';
import { Balances } from '../../balances/balances.js';
import { LeadOnly } from '../../http/access.js';
import { Action } from '../action.js';
import { AuditLog } from '../audit/auditLog.js';

@Controller('staff/balances')
@LeadOnly()
@Dependencies(Balances, AuditLog)
export class StaffBalancesController {
  constructor(balances, audit) {
    Object.assign(this, { balances, audit });
  }

  @Action('lower', balanceReductionSchema)
  @ApiOperation({ summary: 'Lower an unpaid balance to a new amount' })
  lowerBalance(staffEmail, id, reduction) {
    return this.audit.act(staffEmail, 'balance_lowered', async (tx) => {
      const before = await this.balances.lowerBalance(tx, id, reduction);
      const amounts = `From ${formatMoney(before.amountCents)} to ${formatMoney(reduction.amountCents)}`;
      const note = `${amounts}. ${reduction.reason}`;
      return { userId: before.renterId, bookingId: before.bookingId, note };
    });
  }
}
