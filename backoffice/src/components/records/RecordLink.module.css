.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
  color: inherit;
  text-decoration: none;

  > :last-child {
    min-width: 0;
  }

  &:hover .title {
    text-decoration: underline;
  }
}
