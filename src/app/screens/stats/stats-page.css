.chance {
  margin-bottom: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.chance .display {
  font-size: 1.6rem;
}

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

.by-topic {
  height: calc(2rem + var(--topics) * 1.6rem);
}
