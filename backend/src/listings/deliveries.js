import { Dependencies, Injectable } from '@nestjs/common';
import {
  describeZipMismatch,
  MISSING_STREET_MESSAGE,
  MISSING_ZIP_MESSAGE,
  selectDelivery,
  splitAddressZip,
} from '@towfolk/domain/delivery';
import { formatCount } from '@towfolk/domain/format';
import { invalid } from '../http/refusal.js';
import { Gazetteer } from '../places/gazetteer.js';

const refuseZip = (message, code) => invalid({ deliveryZip: message }, code);

/** Reads the `deliveryZip` and `deliveryAddress` of a quote or a request. */
@Injectable()
@Dependencies(Gazetteer)
export class Deliveries {
  constructor(gazetteer) {
    this.gazetteer = gazetteer;
  }

  /** Returns `{ deliveryArea, selectedDelivery }`, both null if `request` asks for no delivery. */
  planDelivery(listing, request) {
    const place = this.#findZipPlace(request);
    if (!place) return { deliveryArea: null, selectedDelivery: null };
    const selectedDelivery = selectDelivery(listing, place);
    if (!selectedDelivery) {
      const message = listing.delivery
        ? `The host delivers within ${formatCount(listing.delivery.radiusMi, 'mile')}, and ${place.label} is farther.`
        : 'The host doesn’t deliver this trailer.';
      throw refuseZip(message, 'delivery_unavailable');
    }
    const { zip, label, lat, lng } = place;
    return { deliveryArea: { zip, label, lat, lng }, selectedDelivery };
  }

  /** The request's address as "12 Oak St, Austin, TX 78704", or '' if it asks for no delivery. */
  resolveAddress(request) {
    const place = this.#findZipPlace(request);
    if (!place) return '';
    const { address } = splitAddressZip(request.deliveryAddress ?? '');
    const { street, city, agreesWithZip } = this.gazetteer.splitAddress(address, place);
    if (!agreesWithZip) {
      throw refuseZip(`${place.zip} is in ${place.city}, ${place.state}, not in ${city}.`);
    }
    if (!/\p{L}/u.test(street)) throw invalid({ deliveryAddress: MISSING_STREET_MESSAGE });
    return `${street}, ${city} ${place.zip}`;
  }

  #findZipPlace({ deliveryZip, deliveryAddress }) {
    if (!deliveryZip && !deliveryAddress) return null;
    const { zip = deliveryZip } = splitAddressZip(deliveryAddress ?? '');
    if (!zip) throw refuseZip(MISSING_ZIP_MESSAGE);
    const mismatch = describeZipMismatch({ deliveryZip, deliveryAddress });
    if (mismatch) throw refuseZip(mismatch);
    const place = this.gazetteer.findZip(zip);
    if (!place) throw refuseZip(`${zip} isn’t a US ZIP code. Check its digits.`);
    return { ...place, zip };
  }
}
