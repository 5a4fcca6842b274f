.sidebar {
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: 232px;
  padding: 20px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--card);
}

.brand {
  padding: 0 10px 18px;
}

.section {
  padding: 18px 12px 6px;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.entry,
.agent {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  padding: 11px 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--text);
  text-decoration: none;

  &:hover {
    background: var(--page);
  }
}

.entry {
  font-weight: 500;

  &[aria-current] {
    background: var(--brandTint);
    color: var(--brandText);
    font-weight: 600;
  }
}

.name {
  flex: 1;
}

.count {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--brand);
  color: var(--onBrand);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  line-height: 20px;
  text-align: center;
}

.agent {
  margin-top: auto;
  padding: 8px;
}

@media (width < 1280px) {
  .sidebar {
    width: 84px;
    padding-inline: 6px;
  }

  .brand,
  .agent {
    align-self: center;
  }

  .wideOnly {
    display: none;
  }

  .section {
    margin: 6px 12px;
    padding: 0;
    border-top: 1px solid var(--line);
    font-size: 0;
  }

  .entry {
    flex-direction: column;
    gap: 3px;
    padding: 10px 0 7px;
    font-size: var(--mantine-font-size-xs);
  }

  .count {
    position: absolute;
    top: 2px;
    left: 45px;
    scale: 0.9;
  }
}
