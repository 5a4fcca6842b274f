import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { boundsSchema } from '@towfolk/domain/places';
import { OpenToGuests } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { nearestQuerySchema, placeQuerySchema } from './dto/placeQuery.js';
import { Gazetteer } from './gazetteer.js';

const CITIES_ON_A_MAP = 50;

@Controller('places')
@OpenToGuests()
@Dependencies(Gazetteer)
export class PlacesController {
  constructor(gazetteer) {
    this.gazetteer = gazetteer;
  }

  @Get()
  @ApiOperation({ summary: 'Look up a typed US city or ZIP code' })
  @Bind(Query({ schema: placeQuerySchema }))
  suggest({ q }) {
    const { items, isClearMatch } = this.gazetteer.search(q);
    const unknown = `No US city or ZIP code matches “${q}”. Check the spelling, or try a town nearby.`;
    return { items, isClearMatch, nextCursor: null, message: items.length ? undefined : unknown };
  }

  @Get('nearest')
  @ApiOperation({ summary: 'Get the place nearest to a point' })
  @Bind(Query({ schema: nearestQuerySchema }))
  name(point) {
    const place = this.gazetteer.name(point);
    if (place) return { ...place, borderCities: this.gazetteer.listBorderCities(point) };
    throw new Refusal(404, 'outside_us', 'Towfolk is only in the US. Type a city or a ZIP code.');
  }

  @Get('largest')
  @ApiOperation({ summary: 'List the largest cities within bounds' })
  @Bind(Query({ schema: boundsSchema }))
  listLargest(bounds) {
    return { items: this.gazetteer.largestCitiesIn(bounds, CITIES_ON_A_MAP), nextCursor: null };
  }
}
