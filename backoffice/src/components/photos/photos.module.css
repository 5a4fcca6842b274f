.tile,
.missing {
  position: relative;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--raised);
}

/* Evidence is never cropped. */
.tile {
  cursor: zoom-in;

  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}

.missing {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 6px;
  color: var(--muted);
}

.caption {
  top: 8px;
}

.source {
  bottom: 8px;
}

.caption,
.source {
  position: absolute;
  left: 8px;
  padding: 3px 8px;
  border-radius: var(--mantine-radius-xs);
  background: var(--card);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.viewer {
  display: flex;
  gap: var(--mantine-spacing-lg);
  height: calc(100dvh - 96px);
}

.magnifier {
  display: grid;
  flex: 1;
  grid-template-rows: auto 1fr;
  gap: var(--mantine-spacing-xs);
}

.stage {
  overflow: hidden;
  border-radius: var(--mantine-radius-lg);
  background: var(--page);
  container-type: size;
  cursor: zoom-in;

  &[data-zoomed='true'] {
    cursor: zoom-out;
  }

  > div {
    display: grid;
    place-content: center;
    height: 100cqh;
    transform-origin: var(--focus, center);
    transition: scale 150ms;
  }

  img {
    width: 100cqw;
    height: 100cqh;
    object-fit: contain;
  }

  img[data-sideways='true'] {
    width: 100cqh;
    height: 100cqw;
  }
}
