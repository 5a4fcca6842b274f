.page {
  display: grid;
  grid-template-columns: minmax(440px, 5fr) 6fr;
  min-height: 100dvh;
  padding: 16px;
  background: var(--card);
}

.entrance {
  display: flex;
  flex-direction: column;
  padding: 16px 40px 16px 24px;
}

.form {
  width: 100%;
  max-width: 360px;
  margin: auto;
  padding-block: 32px;
}

.art {
  border-radius: var(--mantine-radius-xl);
  background: var(--page);
}
