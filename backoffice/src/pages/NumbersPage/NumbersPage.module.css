.total {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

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
