import { LISTING_TEXT_LIMITS, suggestDescription, suggestTitle } from '@towfolk/domain/listings';
import { useState } from 'react';
import { Button } from '../../../components/ui';
import { EditorField } from '../components/EditorField';
import { useStyles } from '../ListingEditorScreen.styles';

/** Stays mounted once both fields are filled, so that they don't move while one has focus. */
function SuggestionButton({ form }) {
  const { listing, values } = form;
  const [title, description] = [values.title.trim(), values.description.trim()];
  const hasEmptyField = !title || !description;
  const [hadEmptyFieldOnMount] = useState(hasEmptyField);
  if (!listing.type || !hadEmptyFieldOnMount) return null;
  const fillEmptyFields = () =>
    form.change({
      title: title || suggestTitle(listing),
      description: description || suggestDescription(listing),
    });
  return (
    <Button
      kind="secondary"
      compact
      icon={hasEmptyField ? 'flash' : 'checkmark'}
      title={hasEmptyField ? 'Start it for me' : 'Both are filled in'}
      disabled={!hasEmptyField}
      onPress={fillEmptyFields}
    />
  );
}

export function WordsStep({ form }) {
  return (
    <>
      <SuggestionButton form={form} />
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
    </>
  );
}
