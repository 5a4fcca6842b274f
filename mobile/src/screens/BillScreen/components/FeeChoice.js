import { MAX_CLAIM_PHOTOS } from '@towfolk/domain/claims';
import { formatMoney } from '@towfolk/domain/format';
import { useEffect, useEffectEvent } from 'react';
import { CheckRow } from '../../../components/form';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Column } from '../../../components/ui';
import { usePhotoUploads } from '../../../hooks/usePhotoUploads';
import { styles } from '../BillScreen.styles';

/** A listed fee and its photos. `onChange(feeId, changes)` reports both. */
export function FeeChoice({ fee: { id, name, priceCents, isSelected }, onChange }) {
  const uploads = usePhotoUploads({ purpose: 'claim', limit: MAX_CLAIM_PHOTOS });
  const { photos, photoIds, waitingCount } = uploads;
  const reportPhotos = useEffectEvent(() => onChange(id, { photoIds, waitingCount }));
  useEffect(() => reportPhotos(), [photos, waitingCount]);
  return (
    <Column>
      <CheckRow
        label={name}
        detail={formatMoney(priceCents)}
        value={isSelected}
        onChange={(value) => onChange(id, { isSelected: value })}
      />
      {isSelected && (
        <Column style={styles.feePhotos}>
          <PhotoGrid uploads={uploads} hint="Show why it’s due. The renter sees these too." />
        </Column>
      )}
    </Column>
  );
}
