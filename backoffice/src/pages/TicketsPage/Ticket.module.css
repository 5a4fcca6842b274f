.ticket {
  display: grid;
  flex: 1;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) auto;
  min-height: 0;
  container-type: inline-size;
}

.header {
  grid-column: 1 / -1;
  padding: 18px 20px;
  border-bottom: 1px solid var(--line);
  background: var(--card);
}

.conversation {
  display: flex;
  flex-direction: column;
}

/* Without the context column, a trip's pending action sits above the thread. */
.handover:not(:empty) {
  padding: 12px 20px 0;
}

.composer {
  margin: 0 20px 20px;
  padding: 12px;

  &:has(textarea:focus) {
    border-color: var(--brandText);
  }
}

.context {
  display: none;
  width: clamp(310px, 30cqw, 380px);
  padding: 20px 20px 20px 0;
  overflow-y: auto;
}

@container (width >= 820px) {
  .context {
    display: block;
  }

  .narrowOnly,
  .handover {
    display: none;
  }
}
