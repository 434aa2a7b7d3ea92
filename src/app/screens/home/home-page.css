.settings {
  margin-right: -10px;
}

.date {
  align-items: flex-start;
}

.date:not(:last-child) {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--line);
}

.date .link {
  margin-top: -12px;
}
