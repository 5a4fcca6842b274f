.card {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  height: 164px;
  padding: 16px;
  color: inherit;
  transition: border-color 120ms;

  &:hover {
    border-color: var(--brand);
  }
}

.count {
  font-size: 2.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1;
}
