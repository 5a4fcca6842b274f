import { FieldFrame } from '../../../components/form';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import { Button, Card, Column, IconLine, Section, TrailerDrawing } from '../../../components/ui';
import { FieldAnchor } from '../components/EditorField';
import { useStyles } from '../ListingEditorScreen.styles';

const TIPS = {
  'sunny-outline': 'Lead with the whole trailer from the side, in daylight.',
  'scan-outline': 'Add the deck, the coupler and the tires.',
  'eye-off-outline':
    'Keep plates and house numbers out of view. We remove each photo’s location data.',
};

export function PhotosStep({ form }) {
  const styles = useStyles();
  const { uploads } = form;
  const error = form.errorAt('photoIds');
  const hint = `${uploads.photos.length} of ${uploads.limit}. Hold a photo to drag it, or tap it for more.`;
  return (
    <>
      <FieldAnchor form={form} name="photoIds">
        {uploads.photos.length ? (
          <PhotoGrid uploads={uploads} hasCover hint={hint} error={error} />
        ) : (
          <FieldFrame error={error}>
            <Card gap="sm" style={styles.photoInvitation}>
              <Column align="center">
                <TrailerDrawing type={form.values.type ?? 'utility'} width={220} />
              </Column>
              <Button
                kind="secondary"
                icon="camera"
                title="Take a photo"
                onPress={() => uploads.add('camera')}
              />
              <Button
                kind="secondary"
                icon="images"
                title="Choose from library"
                onPress={() => uploads.add('library')}
              />
            </Card>
          </FieldFrame>
        )}
      </FieldAnchor>
      <Section title="What works well">
        {Object.entries(TIPS).map(([icon, tip]) => (
          <IconLine key={icon} icon={icon} iconColor="brandText">
            {tip}
          </IconLine>
        ))}
      </Section>
    </>
  );
}
