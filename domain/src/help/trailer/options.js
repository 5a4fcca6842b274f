import { describeDelivery } from '../../delivery/index.js';
import { formatExtraList } from '../../extras/index.js';
import { prependToPassage } from './wording.js';

export const describeExtras = ({ listing: { extras = [] }, passage }) =>
  prependToPassage(
    extras.length ? `This host offers: ${formatExtraList(extras)}.` : 'This host offers no extras.',
    passage,
  );

export const describeDeliveryTerms = ({ listing: { delivery }, passage }) =>
  prependToPassage(
    delivery ? `This host delivers. ${describeDelivery(delivery)}.` : 'This host doesn’t deliver.',
    passage,
  );
