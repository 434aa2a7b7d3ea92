.settings {
  margin-right: -10px;
}

.date:not(:last-child) {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--line);
}

.date .link {
  margin-block: min(0px, 1.25rem - 32px);
}
