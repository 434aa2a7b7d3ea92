.key {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}

.key i {
  display: inline-block;
  width: 10px;
  height: 10px;
  background: var(--ink);
}

.key :first-child > i {
  background: var(--accent);
}

.by-day {
  height: calc(110px + 4.5rem);
}
