import { getListingTitle } from '../../../components/listing/getListingTitle';
import { HiddenListingNotice } from '../../../components/listing/HiddenListingNotice';
import { ListingStatusBadge } from '../../../components/listing/ListingStatusBadge';
import { TrailerThumb } from '../../../components/listing/TrailerThumb';
import { Button, Column, Notice, Row, Text } from '../../../components/ui';
import { discardDraft } from '../../../services/listingDrafts';
import { confirm } from '../../../stores/question';
import { useStyles } from '../ListingEditorScreen.styles';

const DISCARD = {
  title: 'Discard your changes?',
  message: 'The listing stays as renters see it now.',
  confirmLabel: 'Discard',
  destructive: true,
};

/** The overview's head: what this listing is, and whether renters see it as it stands here. */
export function ListingStanding({ form }) {
  const styles = useStyles();
  const { type, photos } = form.listing;
  return (
    <>
      <Row gap="md">
        <TrailerThumb trailer={{ type, photoUrl: photos[0]?.thumbUrl }} width={96} />
        <Column grow gap="xs" align="flex-start">
          <Text variant="header" numberOfLines={2}>
            {getListingTitle(form.listing)}
          </Text>
          <ListingStatusBadge listing={form.saved} />
        </Column>
      </Row>
      <HiddenListingNotice listing={form.saved} />
      {form.hasChanges && !form.isDraft && (
        <Notice
          tone="brand"
          title="You have unsaved changes"
          message="They are kept on this phone. Renters see them once you save."
        >
          <Button
            kind="link"
            compact
            style={styles.inlineButton}
            title="Discard changes"
            onPress={async () => (await confirm(DISCARD)) && discardDraft(form.id)}
          />
        </Notice>
      )}
    </>
  );
}
