.layout {
  display: grid;
  flex: 1;
  grid-template-columns: clamp(290px, 23vw, 360px) minmax(0, 1fr);
  min-height: 0;
}

.list,
.detail {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.list {
  border-right: 1px solid var(--line);
  background: var(--card);
}

.header {
  padding: 26px 20px 12px;
}

.rows {
  flex: 1;
  padding-top: 4px;
  overflow-y: auto;
}

.row {
  display: flex;
  align-items: start;
  gap: 12px;
  margin: 0 8px 2px;
  padding: 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--page);
  }

  &[aria-current] {
    background: var(--brandTint);
  }
}
