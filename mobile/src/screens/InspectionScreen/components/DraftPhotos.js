import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { drawSideOutline } from '@towfolk/domain/drawings';
import {
  MAX_INSPECTION_PHOTOS,
  missingSides,
  photosOf,
  SIDE_NAMES,
  SIDES,
} from '@towfolk/domain/inspections';
import { View } from 'react-native';
import { PhotoPlaceholder } from '../../../components/photos/PhotoPlaceholder';
import {
  Badge,
  Button,
  Column,
  Drawing,
  Icon,
  Section,
  Tappable,
  Text,
} from '../../../components/ui';
import { addDraftPhotos, removeDraftPhoto } from '../../../services/inspectionDrafts';
import { showError } from '../../../services/toasts';
import { choose } from '../../../stores/question';
import { useColors } from '../../../theme';
import { useStyles } from '../InspectionScreen.styles';
import { PhotoTile } from './PhotoTile';
import { TileGrid } from './TileGrid';
import { labelPhotos, usePhotoZoom } from './usePhotoZoom';

const SIDE_HINTS = {
  front: 'Coupler and jack',
  rear: 'Lights and plate',
  left: 'Driver’s side',
  right: 'Passenger’s side',
};

const PHOTO_MENU = [
  { value: 'view', label: 'View full screen', icon: 'expand-outline' },
  { value: 'camera', label: 'Retake', icon: 'camera-outline' },
  { value: 'library', label: 'Replace from library', icon: 'images-outline' },
  { value: 'remove', label: 'Remove', icon: 'trash-outline', destructive: true },
];

function EmptySlot({ type, side, isNext, onPress }) {
  const styles = useStyles();
  const { hasRoof } = TRAILER_TYPES[type];
  const color = useColors()[isNext ? 'brandText' : 'outline'];
  return (
    <Tappable
      label={`Take the ${side} photo`}
      onPress={onPress}
      style={[styles.tile, styles.slot, isNext && styles.nextSlot]}
    >
      <Drawing xml={drawSideOutline(side, { color, hasRoof })} width="78%" aspectRatio={3 / 2} />
      <View style={[styles.corner, isNext ? styles.nextShutter : styles.shutter]}>
        <Icon name="camera" size={14} color={isNext ? 'onBrand' : 'muted'} />
      </View>
    </Tappable>
  );
}

const SideName = ({ side, separator }) => (
  <Text variant="caption" color="muted">
    <Text variant="label">{SIDE_NAMES[side]}</Text>
    {separator}
    {SIDE_HINTS[side]}
  </Text>
);

/** The four guided slots and the extras. `photos` are the draft's, then those already submitted. */
export function DraftPhotos({ type, draft, photos: unnamed, placeholders, pickup, extrasOnly }) {
  const styles = useStyles();
  const zoom = usePhotoZoom();
  const photos = labelPhotos(unnamed, draft.kind);
  const pickupPhotos = labelPhotos(pickup?.photos ?? [], 'pickup');
  const missing = missingSides([...photos, ...placeholders]);
  const remainingCount =
    MAX_INSPECTION_PHOTOS - photos.length - placeholders.length - missing.length;
  const add = (sides, source) => addDraftPhotos(draft, sides, source).catch(showError);

  async function change(photo) {
    const choice = await choose({ title: `${SIDE_NAMES[photo.side]} photo`, options: PHOTO_MENU });
    if (choice === 'view') zoom.open(photo);
    else if (choice === 'remove') await removeDraftPhoto(draft, photo);
    else if (choice) await add([photo.side], choice);
  }

  const submittedTile = (photo, album, tag) => (
    <PhotoTile
      key={photo.id}
      {...{ photo, tag }}
      label={photo.label}
      onPress={() => zoom.open(photo, album)}
    />
  );

  const tileOf = (photo) =>
    photo.key ? (
      <PhotoTile
        key={photo.key}
        photo={photo}
        icon="ellipsis-horizontal"
        label={`Change the ${photo.side} photo`}
        onPress={() => change(photo).catch(showError)}
      />
    ) : (
      submittedTile(photo, photos, 'Submitted')
    );

  function slotOf(side) {
    if (photosOf(placeholders, side).length) return <PhotoPlaceholder style={styles.tile} />;
    const [photo] = photosOf(photos, side);
    if (photo) return tileOf(photo);
    return (
      <EmptySlot
        type={type}
        side={side}
        isNext={side === missing[0]}
        onPress={() => add([side], 'camera')}
      />
    );
  }

  const progress = (
    <Badge
      label={`${SIDES.length - missing.length} of ${SIDES.length}`}
      tone={missing.length ? 'neutral' : 'good'}
      icon={missing.length ? 'camera' : 'checkmark'}
    />
  );
  return (
    <>
      {!extrasOnly && (
        <Section
          title="Walk around the trailer"
          hint={pickup ? 'Match each pickup photo’s angle.' : 'Get the whole side in view.'}
          action={progress}
        >
          <TileGrid columns={pickup ? 1 : 2}>
            {SIDES.map((side) =>
              pickup ? (
                <Column key={side} gap="sm">
                  <SideName side={side} separator=" · " />
                  <TileGrid>
                    {submittedTile(photosOf(pickupPhotos, side)[0], pickupPhotos, 'Pickup')}
                    {slotOf(side)}
                  </TileGrid>
                </Column>
              ) : (
                <Column key={side} gap="xs">
                  {slotOf(side)}
                  <SideName side={side} separator={'\n'} />
                </Column>
              ),
            )}
          </TileGrid>
          {missing.length > 0 && (
            <Button
              title="Fill from your library"
              icon="images-outline"
              kind="secondary"
              compact
              onPress={() => add(missing, 'library')}
            />
          )}
        </Section>
      )}
      <Section title="Extra photos" hint="Close-ups of scratches, dents and included gear.">
        <TileGrid columns={3}>
          {photosOf(photos, 'extra').map(tileOf)}
          {photosOf(placeholders, 'extra').map(({ id }) => (
            <PhotoPlaceholder key={id} style={styles.tile} />
          ))}
          {remainingCount > 0 && (
            <Tappable
              label="Add extra photos"
              onPress={() => add(Array(remainingCount).fill('extra'))}
              style={[styles.tile, styles.slot]}
            >
              <Icon name="add" size={28} color="brandText" />
            </Tappable>
          )}
        </TileGrid>
      </Section>
      {zoom.viewer}
    </>
  );
}
