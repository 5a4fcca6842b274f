import { LISTING_TEXT_LIMITS, suggestDescription, suggestTitle } from '@towfolk/domain/listings';
import { IconDisc, ListRow, RowGroup } from '../../../components/ui';
import { EditorField } from '../components/EditorField';
import { useStyles } from '../ListingEditorScreen.styles';

export function WordsStep({ form }) {
  const { listing, values } = form;
  const [title, description] = [values.title.trim(), values.description.trim()];
  const fillBlanks = () =>
    form.change({
      title: title || suggestTitle(listing),
      description: description || suggestDescription(listing),
    });
  return (
    <>
      <EditorField
        form={form}
        name="title"
        label="Title"
        limit={LISTING_TEXT_LIMITS.title}
        hint="Its size, its type and its best feature."
      />
      <EditorField
        form={form}
        name="description"
        label="Description"
        multiline
        style={useStyles().longText}
        limit={LISTING_TEXT_LIMITS.description}
        placeholder="How it tows, how it loads, what shape it’s in…"
        hint="No phone numbers or e-mail."
      />
      {listing.type && !(title && description) && (
        <RowGroup>
          <ListRow
            leading={<IconDisc name="flash" />}
            title="Start it for me"
            detail="Fills in the blanks from your specs, for you to make your own."
            onPress={fillBlanks}
          />
        </RowGroup>
      )}
    </>
  );
}
