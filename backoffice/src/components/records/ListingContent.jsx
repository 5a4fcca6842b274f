import { Text } from '@mantine/core';
import { PhotoGrid } from '../photos/PhotoRow';
import { Quote } from '../ui';

/** What an owner put on a listing: its photos and words. */
export const ListingContent = ({ listing: { title, photos, description, rules } }) => (
  <>
    {photos.length ? (
      <PhotoGrid title={title} photos={photos} />
    ) : (
      <Text c="dimmed">No photos.</Text>
    )}
    {description && <Quote by="Description">{description}</Quote>}
    {rules && <Quote by="Rules">{rules}</Quote>}
  </>
);
