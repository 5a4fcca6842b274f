import { Modal, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import { IconPhotoOff } from '@tabler/icons-react';
import { useState } from 'react';
import { Magnifier } from './Magnifier';
import classes from './photos.module.css';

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
    </UnstyledButton>
  );
}

/** Photos, as `{ photo, label }`, that open full screen. To `compare`, they open side by side. */
export function PhotoRow({ title, items, compare, columns = items.length }) {
  const [enlarged, setEnlarged] = useState([]);
  const all = items.filter(({ photo }) => photo);
  return (
    <>
      <SimpleGrid cols={columns} spacing="xs">
        {items.map((item) => (
          <Tile
            key={item.label}
            {...item}
            size={compare ? 'cardUrl' : 'thumbUrl'}
            onOpen={() => setEnlarged(compare ? all : [item])}
          />
        ))}
      </SimpleGrid>
      <Modal
        fullScreen
        radius={0}
        title={title}
        opened={enlarged.length > 0}
        onClose={() => setEnlarged([])}
      >
        <div className={classes.viewer}>
          {enlarged.map((item) => (
            <Magnifier key={item.label} {...item} />
          ))}
        </div>
      </Modal>
    </>
  );
}

/** Numbered thumbnails. */
export function PhotoGrid({ title, photos, columns = 4 }) {
  if (!photos.length) return null;
  const items = photos.map((photo, index) => ({ photo, label: `${title}, photo ${index + 1}` }));
  return <PhotoRow title={title} items={items} columns={columns} />;
}
