:host {
  gap: 8px;
}

.date {
  padding-bottom: 10px;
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

.work .headline {
  font-size: min(3.4rem, 76px);
}

.work > div {
  flex: 1 1 10rem;
}

.work span {
  white-space: nowrap;
}
