import { StyleSheet } from 'react-native';
import { Button, Column, IconButton, ListRow, Picture, RowGroup } from '../../components/ui';
import { radius, size } from '../../theme';

/** The position and photos of `report`, from useUrgentTicketForm. */
export function Attachments({ report }) {
  const { photos, position, photoPicking, positionReading } = report;
  return (
    <Column gap="sm">
      {(position || photos.length > 0) && (
        <RowGroup>
          {position && (
            <ListRow
              icon="location"
              title="Your location"
              trailing={
                <IconButton
                  icon="close"
                  label="Remove your location"
                  onPress={report.removePosition}
                />
              }
            />
          )}
          {photos.map((photo, index) => (
            <ListRow
              key={photo.uri}
              leading={<Picture uri={photo.uri} style={styles.thumbnail} />}
              title={`Photo ${index + 1}`}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove photo ${index + 1}`}
                  onPress={() => report.removePhoto(photo)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {!position && (
        <Button
          title="Add my location"
          icon="location-outline"
          kind="secondary"
          compact
          busy={positionReading.busy}
          onPress={positionReading.run}
        />
      )}
      {report.canAddPhotos && (
        <Button
          title="Add a photo or receipt"
          icon="camera-outline"
          kind="secondary"
          compact
          busy={photoPicking.busy}
          onPress={photoPicking.run}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: size.target, height: size.target, borderRadius: radius.small },
});
