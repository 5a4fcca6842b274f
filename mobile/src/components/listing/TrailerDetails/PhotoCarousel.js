import { useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '../../../theme';
import { Pager, useColumnWidth } from '../../layout';
import { PhotoViewer } from '../../photos/PhotoViewer';
import { Icon, Picture, Text, TrailerDrawing } from '../../ui';

const TAP_SLOP_POINTS = 10;

/** 16:9, plus the part that lies under the status bar. */
export function useCarouselSize() {
  const width = useColumnWidth();
  const { top } = useSafeAreaInsets();
  return { width, height: Math.round((width * 9) / 16) + top };
}

function Slide({ photo, label, onOpen }) {
  const styles = useStyles();
  // In a browser, the end of a mouse swipe also counts as a press.
  const downAt = useRef(null);
  function openUnlessSwiped({ nativeEvent }) {
    const travel = Math.abs(nativeEvent.pageX - (downAt.current ?? nativeEvent.pageX));
    downAt.current = null;
    if (travel > TAP_SLOP_POINTS) return;
    onOpen();
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      tabIndex={onOpen ? 0 : -1}
      disabled={!onOpen}
      onPointerDown={({ nativeEvent }) => (downAt.current = nativeEvent.pageX)}
      onPress={openUnlessSwiped}
      style={[styles.slide, styles.centered]}
    >
      <Icon name="image-outline" size={40} color="outline" />
      {/* The size that the list has already loaded; the viewer fetches the full one. */}
      <Picture uri={photo.cardUrl} style={styles.photo} />
    </Pressable>
  );
}

export function PhotoCarousel({ listing: { photos, type } }) {
  const styles = useStyles();
  const frame = useCarouselSize();
  const [shown, setShown] = useState(0);
  const [opened, setOpened] = useState(null);

  if (photos.length === 0) {
    return (
      <View style={[styles.ground, styles.centered, frame]}>
        <TrailerDrawing type={type ?? 'other'} />
        <Text color="muted">No photos yet</Text>
      </View>
    );
  }
  return (
    <View style={styles.ground}>
      <Pager
        {...frame}
        data={photos}
        onSnapToItem={setShown}
        renderItem={({ item, index }) => (
          <Slide
            photo={item}
            label={`Open photo ${index + 1} of ${photos.length}`}
            onOpen={index === shown ? () => setOpened(index) : undefined}
          />
        )}
      />
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="label" color="onScrim">{`${shown + 1} / ${photos.length}`}</Text>
        </View>
      )}
      <PhotoViewer photos={photos} index={opened} onClose={() => setOpened(null)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slide: { flex: 1 },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
  ground: { backgroundColor: colors.raised },
  centered: { alignItems: 'center', justifyContent: 'center', gap: space.sm },
  counter: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.small,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
