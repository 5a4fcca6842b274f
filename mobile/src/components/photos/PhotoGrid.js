import { useState } from 'react';
import { View } from 'react-native';
import { choose } from '../../stores/question';
import { makeStyles, radius, size, space } from '../../theme';
import { FieldFrame } from '../form';
import { Icon, Tappable, Text } from '../ui';
import { DraggableCell } from './DraggableCell';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { UploadTile } from './UploadTile';

const COLUMNS = 3;
const COVER_ROWS = 2;

/** The place that the photo at `index` has been dragged over, in a grid with a cover. */
function placeUnder(index, { x, y }, { width, count }) {
  const side = width / COLUMNS;
  const center = index
    ? { column: ((index - 1) % COLUMNS) + 0.5, row: Math.floor((index - 1) / COLUMNS) + 0.5 }
    : { column: COLUMNS / 2, row: -COVER_ROWS / 2 };
  const column = Math.min(COLUMNS - 1, Math.max(0, Math.floor(center.column + x / side)));
  const row = Math.floor(center.row + y / side);
  return row < 0 ? 0 : Math.min(count - 1, 1 + row * COLUMNS + column);
}

async function offerChanges(uploads, index, hasCover) {
  const photo = uploads.photos[index];
  const moves = [
    index > 0 && { value: 0, label: 'Make it the cover', icon: 'star-outline' },
    index > 1 && { value: index - 1, label: 'Move earlier', icon: 'arrow-back' },
    index < uploads.photos.length - 1 && {
      value: index + 1,
      label: 'Move later',
      icon: 'arrow-forward',
    },
  ].filter((move) => hasCover && move);
  const chosen = await choose({
    title: `Photo ${index + 1} of ${uploads.photos.length}`,
    message: uploads.stateOf(photo).failure?.message,
    options: [
      ...moves,
      { value: 'remove', label: 'Remove', icon: 'trash-outline', destructive: true },
    ],
  });
  if (chosen === 'remove') uploads.remove(photo);
  else if (chosen !== undefined) uploads.move(photo, chosen);
}

/** The photos of a usePhotoUploads, as a form field. With `hasCover`, their order matters and the first is large. */
export function PhotoGrid({ uploads, hasCover, label, optional, hint, error }) {
  const styles = useStyles();
  const { photos, convertingCount, remainingCount } = uploads;
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState({});
  const grid = { width, count: photos.length };
  const failure = photos.map((photo) => uploads.stateOf(photo).failure).find(Boolean);
  return (
    <FieldFrame {...{ label, optional, hint }} error={failure?.message ?? error}>
      <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {photos.map((photo, index) => {
          const isCover = hasCover && index === 0;
          return (
            <DraggableCell
              key={photo.key ?? photo.id}
              enabled={Boolean(hasCover) && photos.length > 1}
              liftScale={isCover ? 0.5 : 1.1}
              onDrag={(moved) => setDrag({ from: index, over: placeUnder(index, moved, grid) })}
              onDrop={(moved) => {
                setDrag({});
                if (moved) uploads.move(photo, placeUnder(index, moved, grid));
              }}
              style={[
                styles.cell,
                isCover && styles.coverCell,
                drag.over === index && drag.from !== index && styles.target,
              ]}
            >
              <UploadTile
                photo={photo}
                name={`photo ${index + 1}`}
                isCover={isCover}
                {...uploads.stateOf(photo)}
                onEdit={() => offerChanges(uploads, index, hasCover)}
                onRetry={uploads.retry}
              />
            </DraggableCell>
          );
        })}
        {Array.from({ length: convertingCount }, (_, index) => (
          <View key={index} style={styles.cell}>
            <PhotoPlaceholder />
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={styles.cell}>
            <Tappable onPress={uploads.add} style={styles.add}>
              <Icon name="add" size={24} color="brandText" />
              <Text variant="label" color="brandText" center maxFontSizeMultiplier={1.2}>
                Add photos
              </Text>
            </Tappable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  coverCell: { width: '100%', aspectRatio: COLUMNS / COVER_ROWS },
  target: { opacity: 0.3 },
  add: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: size.line,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
