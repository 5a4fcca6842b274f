import { pairBySide, photosOf, SIDE_NAMES } from '@towfolk/domain/inspections';
import { Column, Section, Text } from '../../../components/ui';
import { nameParty } from './nameParty';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { labelPhotos, usePhotoZoom } from './usePhotoZoom';

const tagged = (photos, tagOf) => photos.map((photo) => ({ ...photo, tag: tagOf(photo) }));

function oneHandover(photos, booking) {
  const hasTwoAuthors = photos.some(({ by }) => by !== photos[0].by);
  const bySide = Object.keys(SIDE_NAMES).flatMap((side) => photosOf(photos, side));
  const tagOf = ({ side, by }) =>
    SIDE_NAMES[side] + (hasTwoAuthors ? ` · ${nameParty(by, booking)}` : '');
  return [{ photos: tagged(bySide, tagOf) }];
}

function besidePickup(photos, pickup) {
  const atPickup = tagged(labelPhotos(pickup.photos, 'pickup'), () => 'Pickup');
  const atReturn = tagged(photos, () => 'Return');
  return [
    ...pairBySide(atPickup, atReturn).map(({ side, before, after }) => ({
      title: SIDE_NAMES[side],
      photos: [before, after],
    })),
    { title: 'Extras', photos: photosOf([...atPickup, ...atReturn], 'extra') },
  ].filter((group) => group.photos.length);
}

/** A handover's photos. With a `pickup`, each stands beside its twin, and they zoom in that order. */
export function ReportPhotos({ booking, photos: unnamed, kind, pickup }) {
  const zoom = usePhotoZoom();
  const photos = labelPhotos(unnamed, kind);
  const groups = pickup ? besidePickup(photos, pickup) : oneHandover(photos, booking);
  const album = [...new Set(groups.flatMap((group) => group.photos))];
  return (
    <Section title={pickup ? 'Before and after' : 'Photos'} hint="Tap a photo to zoom in.">
      {groups.map((group, index) => (
        <Column key={index} gap="sm">
          {group.title && <Text variant="label">{group.title}</Text>}
          <TileGrid>
            {group.photos.map((photo) => (
              <PhotoTile
                key={photo.key ?? photo.id}
                photo={photo}
                tag={photo.tag}
                label={photo.label}
                onPress={() => zoom.open(photo, album)}
              />
            ))}
          </TileGrid>
        </Column>
      ))}
      {zoom.viewer}
    </Section>
  );
}
