.frame {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  min-width: 900px;
  height: 100dvh;
}

.main {
  display: flex;
  flex-direction: column;
  min-height: 0;
}
