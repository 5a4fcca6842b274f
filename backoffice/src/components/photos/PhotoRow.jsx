import { SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { IconPhotoOff } from '@tabler/icons-react';
import { PHOTO_SOURCE_NAMES } from '@towfolk/domain/inspections';
import { useState } from 'react';
import classes from './photos.module.css';
import { PhotoViewer } from './PhotoViewer';

function Tile({ photo, label, size, onOpen }) {
  if (!photo) {
    return (
      <div className={classes.missing}>
        <IconPhotoOff size={22} />
        <Text size="sm">{label}: no photo</Text>
      </div>
    );
  }
  return (
    <UnstyledButton className={classes.tile} aria-label={`Enlarge: ${label}`} onClick={onOpen}>
      <img src={photo[size]} alt={label} loading="lazy" />
      {size === 'cardUrl' && <span className={classes.caption}>{label}</span>}
      {photo.source && <span className={classes.source}>{PHOTO_SOURCE_NAMES[photo.source]}</span>}
    </UnstyledButton>
  );
}

/** Photos, as `{ photo, label }`, that open full screen. To `compare`, they open side by side. */
export function PhotoRow({ title, items, compare, columns = items.length }) {
  const [openIndex, setOpenIndex] = useState(null);
  const slides = compare ? [items.filter(({ photo }) => photo)] : items.map((item) => [item]);
  return (
    <>
      <SimpleGrid cols={columns} spacing="xs">
        {items.map((item, index) => (
          <Tile
            key={item.label}
            {...item}
            size={compare ? 'cardUrl' : 'thumbUrl'}
            onOpen={() => setOpenIndex(compare ? 0 : index)}
          />
        ))}
      </SimpleGrid>
      <PhotoViewer title={title} slides={slides} index={openIndex} onIndexChange={setOpenIndex} />
    </>
  );
}

/** Numbered thumbnails. */
export function PhotoGrid({ title, photos, columns = 4 }) {
  if (!photos.length) return null;
  const items = photos.map((photo, index) => ({ photo, label: `${title}, photo ${index + 1}` }));
  return <PhotoRow title={title} items={items} columns={columns} />;
}
