import { SIGN_FILE_NAME } from '@towfolk/domain/site';
import { fetchSignPdf } from '../../api/ownListings';
import { useAction } from '../../hooks/useAction';
import { exportFile } from '../../services/exportFile';

export const useSignExport = (listingId) =>
  useAction(async () =>
    exportFile({
      name: SIGN_FILE_NAME,
      mimeType: 'application/pdf',
      bytes: await fetchSignPdf(listingId),
    }),
  );
