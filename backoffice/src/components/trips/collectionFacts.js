import { formatMoment } from '@towfolk/domain/format';

export const listCollectionFacts = (collectionFailedAt, timeZone) => ({
  'Reported not ready': collectionFailedAt
    ? formatMoment(collectionFailedAt, timeZone)
    : 'No. The delay may be the host’s',
});
