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

.mantine-Badge-root {
  flex-shrink: 0;
}

.mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--fieldLine);
  --input-bd-focus: var(--brandText);
}

.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-weight: 600;
}

.mantine-Modal-title {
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
