import { Bind, Controller, Dependencies, Get, Param, Query, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { PRIVACY_POLICY, TERMS_OF_USE } from '@towfolk/domain/legal';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { OpenToGuests } from '../http/access.js';
import { notFound } from '../http/refusal.js';
import { Gazetteer } from '../places/gazetteer.js';
import { EmptySearches } from '../search/emptySearches.js';
import { TopCities } from '../search/topCities.js';
import { CityTrailers } from './cityTrailers.js';
import { cityQuerySchema, findQuerySchema, needsScriptsQuerySchema } from './dto/siteQueries.js';
import { renderCityPage } from './pages/cityPage.js';
import { renderFindPage } from './pages/findPage.js';
import { renderHomePage } from './pages/homePage.js';
import { renderNeedsScriptsPage } from './pages/messagePages.js';
import { renderDeleteAccountPage, renderPolicyPage } from './pages/policyPages.js';
import { findTypeBySlug, getCityPath, SiteLinks } from './siteLinks.js';

@Controller()
@ApiExcludeController()
@OpenToGuests()
@Dependencies(SiteLinks, Gazetteer, TopCities, CityTrailers, EmptySearches)
export class PagesController {
  constructor(links, gazetteer, topCities, cityTrailers, emptySearches) {
    Object.assign(this, { links, gazetteer, topCities, cityTrailers, emptySearches });
  }

  @Get()
  async getHomePage() {
    return renderHomePage(this.links, (await this.topCities.list()).items);
  }

  /** The search form's target: redirects to a city's page, or asks which city is meant. */
  @Get(['find', 'rent'])
  @Bind(Query({ schema: findQuerySchema }), Res())
  async findCity({ q: text, type }, response) {
    const { items, isClearMatch } = text ? this.gazetteer.search(text) : { items: [] };
    const cities = items.map((place) => this.gazetteer.getCityOf(place));
    if (isClearMatch) {
      await this.#countIfEmpty(cities[0], type);
      return response.redirect(getCityPath(cities[0].label, type));
    }
    const labels = [...new Set(cities.map(({ label }) => label))];
    const topCities = labels.length > 0 ? [] : (await this.topCities.list()).items;
    return response.send(renderFindPage(this.links, { text, type, labels, topCities }));
  }

  @Get(['rent/:citySlug', 'rent/:citySlug/:typeSlug'])
  @Bind(Param(), Query({ schema: cityQuerySchema }), Req(), Res())
  async getCityPage({ citySlug, typeSlug = '' }, { cursor }, request, response) {
    const city = this.gazetteer.findCity(citySlug) ?? this.#findClearMatch(citySlug);
    const type = findTypeBySlug(typeSlug);
    const path = getCityPath(city.label, type);
    if (request.path !== path) return response.redirect(path);
    const results = await this.cityTrailers.readPage(city, { type, cursor });
    if (!results) return response.redirect(path);
    return response.send(renderCityPage(this.links, { city, type, cursor, ...results }));
  }

  @Get('privacy')
  getPrivacyPage() {
    return renderPolicyPage(this.links, '/privacy', PRIVACY_POLICY);
  }

  @Get('terms')
  getTermsPage() {
    return renderPolicyPage(this.links, '/terms', TERMS_OF_USE);
  }

  @Get('delete-account')
  getDeleteAccountPage() {
    return renderDeleteAccountPage(this.links);
  }

  /** The browser app's page redirects here if scripts are off. */
  @Get('needs-scripts')
  @Bind(Query({ schema: needsScriptsQuerySchema }))
  getNeedsScriptsPage({ from }) {
    return renderNeedsScriptsPage(this.links, from);
  }

  // Not on the city's page, which crawlers also request.
  async #countIfEmpty(city, type) {
    const types = await this.cityTrailers.listTypes(city);
    const hasTrailers = type ? types.includes(type) : types.length > 0;
    if (!hasTrailers) await this.emptySearches.countSearch(city);
  }

  /** The city of a slug that lacks its state, such as "denver". */
  #findClearMatch(citySlug) {
    const { items, isClearMatch } = this.gazetteer.search(citySlug.slice(0, MAX_PLACE_TEXT));
    if (!isClearMatch) throw notFound('page');
    return this.gazetteer.getCityOf(items[0]);
  }
}
