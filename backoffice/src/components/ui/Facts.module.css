.facts {
  display: grid;
  gap: 8px;
  margin: 0;

  /* A value that doesn't fit beside its label moves below it whole. */
  > div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 16px;
  }

  dt {
    color: var(--muted);
  }

  dd {
    margin: 0 0 0 auto;
    font-weight: 500;
    text-align: right;
    overflow-wrap: anywhere;
  }
}
