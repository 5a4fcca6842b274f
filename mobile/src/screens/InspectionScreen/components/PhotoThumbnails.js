import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { labelPhotos, usePhotoZoom } from './usePhotoZoom';

export function PhotoThumbnails({ photos: unlabelledPhotos, kind }) {
  const zoom = usePhotoZoom();
  const photos = labelPhotos(unlabelledPhotos, kind);
  if (photos.length === 0) return null;
  return (
    <>
      <TileGrid columns={3}>
        {photos.map((photo) => (
          <PhotoTile
            key={photo.key ?? photo.id}
            photo={photo}
            label={photo.label}
            onPress={() => zoom.open(photo, photos)}
          />
        ))}
      </TileGrid>
      {zoom.viewer}
    </>
  );
}
