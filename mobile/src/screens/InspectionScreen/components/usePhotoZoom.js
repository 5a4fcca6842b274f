import { describePhoto } from '@towfolk/domain/inspections';
import { useState } from 'react';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { useKeptPhotoUri } from '../../../hooks/useKeptPhotoUri';

export const labelPhotos = (photos, kind) =>
  photos.map((photo) => ({ ...photo, label: describePhoto(photo, kind) }));

/** `open(photo, album)` shows a photo full screen. One that isn't sent yet opens alone. */
export function usePhotoZoom() {
  const [{ photo, album }, setShown] = useState({ album: [] });
  const keptUri = useKeptPhotoUri(photo?.key);
  const photos = keptUri ? [{ ...photo, url: keptUri }] : album.filter(({ url }) => url);
  return {
    open: (opened, others = [opened]) => setShown({ photo: opened, album: others }),
    viewer: (
      <PhotoViewer
        photos={photos}
        index={keptUri ? 0 : photos.indexOf(photo)}
        onClose={() => setShown({ album: [] })}
      />
    ),
  };
}
