import { Controller, Dependencies, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Database } from '../database/database.js';
import { OpenToGuests } from '../http/access.js';
import { unavailable } from '../http/refusal.js';
import { PhotoVolume } from '../photos/photoVolume.js';
import { coalesceCalls } from '../queue/coalesceCalls.js';

@Controller('health')
@Dependencies(Database, PhotoVolume)
export class HealthController {
  #isStopping = false;

  constructor(database, photoVolume) {
    this.photoVolume = photoVolume;
    // Every phone polls this route during an outage, and it is never shed.
    this.pingDatabase = coalesceCalls(() => database.pool.query('select 1'));
  }

  onModuleDestroy() {
    this.#isStopping = true;
  }

  @Get()
  @ApiOperation({ summary: 'Check that the server is ready for requests' })
  @OpenToGuests()
  @SkipThrottle()
  async check() {
    if (this.#isStopping) throw unavailable('stopping', 'This server is stopping.');
    await this.pingDatabase().catch(() => {
      throw unavailable('database_down', 'The database isn’t answering.');
    });
    // Not a 503: all servers share the volume, so a load balancer would drop every one of them.
    if (!this.photoVolume.isWritable) return { status: 'degraded', problems: ['photo_volume'] };
    return { status: 'ok' };
  }
}
