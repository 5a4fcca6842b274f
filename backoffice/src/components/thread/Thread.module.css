/* Reversed, so the browser keeps it at the bottom as messages arrive, and still as older ones load. */
.scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
}

.messages {
  display: flex;
  flex-direction: column;
  gap: 14px;
  margin-bottom: auto;
  padding: 20px;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 4px;
  max-width: min(82%, 620px);

  &[data-side='right'] {
    align-items: end;
    align-self: end;
  }

  b {
    font-weight: 600;
  }
}

.bubble {
  padding: 10px 14px;
  border: 1px solid var(--line);
  border-radius: 4px 16px 16px;
  background: var(--card);
  white-space: pre-wrap;
  overflow-wrap: anywhere;

  [data-side='right'] > & {
    border-radius: 16px 4px 16px 16px;
    background: var(--raised);
  }

  &[data-kind='agent'] {
    border-color: var(--brand);
    background: var(--brand);
    color: var(--onBrand);
  }
}

.event {
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
  text-align: center;

  b {
    margin-right: 4px;
    color: var(--text);
    font-weight: 600;
  }

  time {
    white-space: nowrap;
  }
}
