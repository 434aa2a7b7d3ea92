ul {
  --thumbnail-width: 100%;
  /* Two to a row, even with the largest text. */
  --tile-width: min(5.5rem, 45%);
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(var(--tile-width), 100%), 1fr));
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.named {
  --tile-width: 8.5rem;
}

a {
  position: relative;
  display: flex;
  height: 100%;
  flex-direction: column;
  background: var(--panel);
  box-shadow: 0 0 0 1px var(--line);
  color: var(--ink);
  text-decoration: none;
}

a:active {
  background: var(--pressed);
}

.caption {
  padding: 3px 6px;
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.3;
}

.new {
  padding: 0 3px;
  background: var(--doubt-ground);
  color: var(--doubt);
  font-size: 0.6875rem;
}

.result {
  position: absolute;
  top: 0;
  right: 0;
  display: flex;
  color: var(--panel);
  scale: 0.85;
  transform-origin: right top;
}

.known {
  background: var(--right);
}

.missed {
  background: var(--wrong);
}
