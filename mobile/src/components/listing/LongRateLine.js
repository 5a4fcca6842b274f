import { formatPrice } from '@towfolk/domain/format';
import { listLongRates } from '@towfolk/domain/pricing';
import { IconLine } from '../ui';

export function describeSaving(trailer) {
  if (trailer.totalCents) {
    return trailer.savingCents > 0 && `Saves ${formatPrice(trailer.savingCents)} on your dates`;
  }
  const rate = listLongRates(trailer).find(({ savingCents }) => savingCents > 0);
  return (
    rate && `${formatPrice(rate.priceCents)}/${rate.name} saves ${formatPrice(rate.savingCents)}`
  );
}

/** What a search result's week or month price saves, or nothing. */
export function LongRateLine({ trailer }) {
  const text = describeSaving(trailer);
  return text ? (
    <IconLine icon="pricetag" color="good">
      {text}
    </IconLine>
  ) : null;
}
