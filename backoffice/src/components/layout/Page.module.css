.scroller {
  position: relative;
  flex: 1;
  overflow-y: auto;
  scroll-padding-top: 100px;
  container-type: inline-size;
}

.content {
  max-width: 1320px;
  min-height: 100%;
  margin-inline: auto;
  padding: 24px clamp(20px, 3cqw, 36px) 40px;
}

.columns,
.side {
  display: grid;
  align-items: start;
  gap: var(--mantine-spacing-md);
}

.side {
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
}

@container (width >= 860px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) clamp(300px, 30%, 360px);
  }
}

.pinned {
  position: sticky;
  top: 0;
  z-index: 2;
  margin: -12px -4px;
  padding: 12px 4px;
  background: var(--page);
}
