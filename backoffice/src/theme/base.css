body {
  background: var(--page);
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.015em;
}

svg {
  flex-shrink: 0;
}

.mantine-Badge-root,
.mantine-Button-root {
  flex-shrink: 0;
}

.mantine-Input-wrapper:not([data-error], [data-variant='unstyled']) {
  --input-bd: var(--fieldLine);
  --input-bd-focus: var(--brandText);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 700;
  line-height: 1.3;
}

.mantine-SegmentedControl-root {
  background: var(--raised);
}

.mantine-Skeleton-root::after {
  background: var(--line);
}

:is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked) {
  border-color: var(--muted);
}

.mantine-SegmentedControl-label {
  padding-block: 7px;
  font-weight: 600;
}

.mantine-Timeline-item:not(:first-of-type) {
  margin-top: var(--mantine-spacing-md);
}

.mantine-Timeline-item::before {
  bottom: calc(-1 * var(--mantine-spacing-md));
}

.mantine-Table-th {
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

/* The outer cells line up with their panel's title. */
.mantine-Table-tr > :first-child {
  padding-left: var(--mantine-spacing-lg);
}

.mantine-Table-tr > :last-child {
  padding-right: var(--mantine-spacing-lg);
}
