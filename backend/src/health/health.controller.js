import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Database } from '../database/database.js';
import { OpenToGuests } from '../http/access.js';
import { Refusal } from '../http/refusal.js';

@Controller('health')
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get()
  @ApiOperation({ summary: 'Check that the server can reach its database' })
  @OpenToGuests()
  @SkipThrottle()
  async check() {
    await this.database.pool.query('select 1').catch(() => {
      throw new Refusal(503, 'database_down', 'The database isn’t answering.');
    });
    return { status: 'ok' };
  }
}
