import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { fleetCalendarSchema } from '@towfolk/domain/hosting';
import { pageQuerySchema } from '@towfolk/domain/input';
import { Viewer } from '../../http/access.js';
import { Attention } from './attention.js';
import { Fleet } from './fleet.js';
import { FleetCalendar } from './fleetCalendar.js';
import { HostSummary } from './hostSummary.js';
import { HostTrips } from './hostTrips.js';

const ViewersPage = (schema = pageQuerySchema) => Bind(Viewer(), Query({ schema }));

@Controller('host')
@Dependencies(HostSummary, Attention, Fleet, FleetCalendar, HostTrips)
export class DashboardController {
  constructor(summary, attention, fleet, calendar, trips) {
    Object.assign(this, { summary, attention, fleet, calendar, trips });
  }

  @Get('summary')
  @ApiOperation({ summary: 'Get the host dashboard’s totals' })
  @Bind(Viewer())
  readSummary(viewer) {
    return this.summary.of(viewer.id);
  }

  @Get('attention')
  @ApiOperation({ summary: 'List what needs the host’s action' })
  @ViewersPage()
  listAttention(viewer, query) {
    return this.attention.listTasks(viewer, query);
  }

  @Get('listings')
  @ApiOperation({ summary: 'List the caller’s listings' })
  @ViewersPage()
  listFleet(viewer, query) {
    return this.fleet.page(viewer, query);
  }

  @Get('calendar')
  @ApiOperation({ summary: 'Get one week of each listing’s calendar' })
  @ViewersPage(fleetCalendarSchema)
  readWeek(viewer, query) {
    return this.calendar.page(viewer, query);
  }

  @Get('requests')
  @ApiOperation({ summary: 'List the requests that await the host’s answer' })
  @ViewersPage()
  listRequests(viewer, query) {
    return this.trips.requests(viewer.id, query);
  }

  @Get('requests/count')
  @ApiOperation({ summary: 'Count the requests that await the host’s answer' })
  @Bind(Viewer())
  async countRequests(viewer) {
    return { count: await this.trips.countRequests(viewer.id) };
  }

  @Get('agenda')
  @ApiOperation({ summary: 'List the host’s upcoming pickups and returns' })
  @ViewersPage()
  listAgenda(viewer, query) {
    return this.trips.agenda(viewer.id, query);
  }
}
