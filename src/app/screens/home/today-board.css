:host {
  gap: 8px;
  padding-block: 12px 14px;
}

/* Large text stops short of pushing the day's button off a small screen. */
.small {
  font-size: min(0.875rem, 6vmin);
}

.running {
  font-size: min(1rem, 6vmin);
}

.date {
  padding-bottom: 8px;
  border-bottom: 1px solid var(--line);
}

.date .link {
  margin-block: min(0px, 1.25rem - 32px);
}

.countdown {
  font-size: min(1.9rem, 12vw, 48px);
}

.work {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 14px;
}

.work > div {
  flex: 1 1 9rem;
  line-height: 1.3;
}

.work span {
  white-space: nowrap;
}

.tick {
  --icon-size: 48px;
  color: var(--accent);
}
