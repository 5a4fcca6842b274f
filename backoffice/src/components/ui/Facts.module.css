.facts {
  display: grid;
  gap: 8px;
  margin: 0;

  > div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
  }

  dt {
    flex-shrink: 0;
    color: var(--muted);
  }

  dd {
    margin: 0;
    font-weight: 500;
    text-align: right;
    overflow-wrap: anywhere;
  }
}
