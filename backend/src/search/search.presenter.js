import { Dependencies, Injectable } from '@nestjs/common';
import { selectDelivery } from '@towfolk/domain/delivery';
import { priceDelivery, priceTrip } from '@towfolk/domain/pricing';
import { PhotoLinks } from '../photos/photoLinks.js';
import { LISTING_TAX_RATE } from '../tax/taxRates.js';

/** What a card needs of a listing's row. The exact point is never read. */
export const CARD_COLUMNS = `id, type, title, photo_ids[1] as "coverPhotoId",
  day_price_cents as "dayPriceCents", min_coverage_tier as "minCoverageTier",
  week_price_cents as "weekPriceCents", month_price_cents as "monthPriceCents",
  ${LISTING_TAX_RATE} as "taxRate",
  capacity_lb as "capacityLb", length_ft as "lengthFt", hitch, approx_city as "approxCity",
  empty_weight_lb as "emptyWeightLb", deck_width_in as "deckWidthIn", brakes, plug, specs,
  public_lat as "publicLat", public_lng as "publicLng",
  instant_book as "instantBook", delivery,
  (select usual_reply_minutes from users
    where users.id = owner_id and usual_reply_minutes is not null) as "usualReplyMinutes",
  rating_avg as "ratingAvg", rating_count as "ratingCount"`;

// Not a spread of the row, which would copy every column for each card.
function priceCard(row, days) {
  const {
    dayPriceCents,
    weekPriceCents,
    monthPriceCents,
    taxRate,
    minCoverageTier: coverageTier,
  } = row;
  return priceTrip({ dayPriceCents, weekPriceCents, monthPriceCents, taxRate, coverageTier, days });
}

@Injectable()
@Dependencies(PhotoLinks)
export class SearchPresenter {
  constructor(photoLinks) {
    this.photoLinks = photoLinks;
  }

  /**
   * From CARD_COLUMNS or a whole row. With `days`, it has the total that checkout starts with, and
   * with the ZIP center `destination`, the price of a delivery there.
   */
  card(row, { days, distanceMi, destination } = {}) {
    const selectedDelivery = destination && selectDelivery(row, destination);
    const price = days && priceCard(row, days);
    return {
      id: row.id,
      type: row.type,
      title: row.title,
      photoUrl: this.photoLinks.public(row.coverPhotoId ?? row.photoIds[0]).cardUrl,
      dayPriceCents: row.dayPriceCents,
      weekPriceCents: row.weekPriceCents,
      monthPriceCents: row.monthPriceCents,
      capacityLb: row.capacityLb,
      lengthFt: row.lengthFt,
      hitch: row.hitch,
      emptyWeightLb: row.emptyWeightLb,
      deckWidthIn: row.deckWidthIn,
      brakes: row.brakes,
      plug: row.plug,
      specs: row.specs,
      approxCity: row.approxCity,
      instantBook: row.instantBook,
      deliveryCents: selectedDelivery ? priceDelivery(selectedDelivery) : null,
      deliveryZip: selectedDelivery ? destination.zip : null,
      usualReplyMinutes: row.usualReplyMinutes,
      ratingAvg: row.ratingAvg,
      ratingCount: row.ratingCount,
      distanceMi,
      totalCents: price?.totalCents,
      savingCents: price?.savingCents,
    };
  }
}
