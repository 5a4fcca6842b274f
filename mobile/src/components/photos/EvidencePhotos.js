import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { Picture, Row, Tappable } from '../ui';
import { PhotoViewer } from './PhotoViewer';

/** Thumbnails that open in the viewer. `subject` names what they show, for screen readers. */
export function EvidencePhotos({ photos, subject }) {
  const [openIndex, setOpenIndex] = useState(null);
  if (photos.length === 0) return null;
  return (
    <>
      <Row wrap gap={null} style={styles.photos}>
        {photos.map((photo, index) => (
          <Tappable
            key={photo.id}
            label={`Open photo ${index + 1} of ${subject}`}
            onPress={() => setOpenIndex(index)}
            style={styles.photoCell}
          >
            <Picture uri={photo.thumbUrl} style={styles.photo} />
          </Tappable>
        ))}
      </Row>
      <PhotoViewer photos={photos} index={openIndex} onClose={() => setOpenIndex(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  photos: { margin: -space.xs },
  photoCell: { width: '33.33%', aspectRatio: 1, padding: space.xs },
  photo: { flex: 1, borderRadius: radius.control },
});
