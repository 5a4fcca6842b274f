.revenue {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  gap: var(--mantine-spacing-xl);
}

.table td {
  white-space: nowrap;
}

.sortButton {
  min-height: 24px;
  font: inherit;
  text-align: inherit;
}

.sortButton:hover,
[aria-sort] > .sortButton {
  color: var(--text);
}

.ranking {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  margin: 0;
  padding: 0 var(--mantine-spacing-lg);
  font-size: var(--mantine-font-size-sm);
}

.ranking:last-child {
  padding-bottom: var(--mantine-spacing-lg);
}

.ranking li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}
