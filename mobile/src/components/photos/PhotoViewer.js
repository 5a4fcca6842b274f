import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space } from '../../theme';
import { Pager } from '../layout';
import { IconButton, Row, Text } from '../ui';
import { ZoomablePhoto } from './ZoomablePhoto';

const ViewerButton = (props) => (
  <IconButton color={props.disabled ? 'outline' : 'onScrim'} {...props} />
);

function Gallery({ photos, firstIndex, onClose }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pager = useRef(null);
  const [{ index, zoomed }, setView] = useState({ index: firstIndex, zoomed: false });
  const setZoomed = (isZoomed) => setView({ index, zoomed: isZoomed });

  return (
    <GestureHandlerRootView style={styles.gallery}>
      <StatusBar style="light" />
      <Pager
        ref={pager}
        {...{ width, height }}
        data={photos}
        defaultIndex={firstIndex}
        scrollEnabled={!zoomed}
        onSnapToItem={(reached) => reached !== index && setView({ index: reached, zoomed: false })}
        renderItem={({ item, index: photoIndex }) => (
          <ZoomablePhoto
            {...{ width, height }}
            uri={item.url}
            label={item.label ?? `Photo ${photoIndex + 1}`}
            zoomed={zoomed && photoIndex === index}
            onZoomChange={setZoomed}
          />
        )}
      />
      <Row style={[styles.bar, { top: 0, paddingTop: insets.top + space.sm }]}>
        <ViewerButton icon="close" label="Close photos" onPress={onClose} />
        <Text variant="strong" color="onScrim" center grow aria-live="polite">
          {`${index + 1} of ${photos.length}`}
        </Text>
        <ViewerButton
          icon={zoomed ? 'contract-outline' : 'expand-outline'}
          label={zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setZoomed(!zoomed)}
        />
      </Row>
      <Row style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom + space.sm }]}>
        <ViewerButton
          icon="chevron-back"
          label="Previous photo"
          disabled={index === 0}
          onPress={() => pager.current.prev()}
        />
        <Text color="onScrim" center grow numberOfLines={2}>
          {photos[index]?.label}
        </Text>
        <ViewerButton
          icon="chevron-forward"
          label="Next photo"
          disabled={index === photos.length - 1}
          onPress={() => pager.current.next()}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

/** Full-screen `photos` (`{ url, label? }`), opened at `index`; null keeps it closed. */
export function PhotoViewer({ photos, index, onClose }) {
  if (!photos[index]) return null;
  return (
    <Modal
      aria-label="Photos"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Gallery photos={photos} firstIndex={index} onClose={onClose} />
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  gallery: { flex: 1, backgroundColor: colors.viewer },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: space.sm,
    backgroundColor: colors.scrim,
  },
}));
