import { ActionIcon, Group, Text } from '@mantine/core';
import { IconRotateClockwise, IconZoomIn, IconZoomOut } from '@tabler/icons-react';
import { useState } from 'react';
import classes from './photos.module.css';

const ZOOM = 2.5;

function followPointer({ currentTarget: stage, clientX, clientY }) {
  const { left, top } = stage.getBoundingClientRect();
  stage.style.setProperty('--focus', `${clientX - left}px ${clientY - top}px`);
}

/** A full-size photo that turns, and that follows the pointer once zoomed. */
export function Magnifier({ photo, label }) {
  const [zoomed, setZoomed] = useState(false);
  const [turns, setTurns] = useState(0);
  const toggleZoom = () => setZoomed(!zoomed);
  return (
    <div className={classes.magnifier}>
      <Group gap="xs">
        <Text fw={600} flex={1}>
          {label}
        </Text>
        <ActionIcon
          variant="default"
          size="xl"
          aria-label={`Turn: ${label}`}
          onClick={() => setTurns(turns + 1)}
        >
          <IconRotateClockwise size={20} />
        </ActionIcon>
        <ActionIcon
          variant="default"
          size="xl"
          aria-label={`Zoom: ${label}`}
          aria-pressed={zoomed}
          onClick={toggleZoom}
        >
          {zoomed ? <IconZoomOut size={20} /> : <IconZoomIn size={20} />}
        </ActionIcon>
      </Group>
      <div
        className={classes.stage}
        data-zoomed={zoomed}
        onClick={toggleZoom}
        onPointerMove={followPointer}
      >
        <div style={{ scale: zoomed ? ZOOM : 1 }}>
          <img
            src={photo.url}
            alt={label}
            data-sideways={turns % 2 === 1}
            style={{ rotate: `${turns / 4}turn` }}
          />
        </div>
      </div>
    </div>
  );
}
