/* Narrow enough to leave the title whole at the largest text size. */
.end {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: min(1rem, 4.4vw);
}

.timer {
  min-width: 3em;
  padding: 5px 8px;
  background: var(--board);
  clip-path: polygon(6px 0, 100% 0, calc(100% - 6px) 100%, 0 100%);
  color: var(--lime);
  font-size: min(1.5rem, 6.5vw, 32px);
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.timer.late {
  background: var(--wrong);
  color: var(--panel);
}

.strip {
  display: flex;
  height: 10px;
  flex: none;
  align-items: flex-end;
  gap: 3px;
  margin: 0 var(--gutter);
}

.strip i {
  height: 5px;
  flex: 1;
  background: var(--line);
  transform: skewX(-20deg);
}

.strip .answered {
  background: var(--ink);
}

.strip .doubtful {
  background: #e0a100;
}

.strip .current {
  height: 10px;
}

.about {
  flex-wrap: nowrap;
  column-gap: 6px;
  margin-bottom: -16px;
  font-size: min(0.875rem, 5vmin);
  font-weight: 600;
}

.test {
  display: block;
  margin-top: 4px;
  line-height: 1.1;
}

app-speak-button {
  margin: 0 -6px 0 auto;
}

.doubt {
  flex: none;
  color: var(--muted);
}

.doubt[aria-pressed='true'] {
  color: var(--doubt);
}

app-question-card {
  flex-grow: 1;
}

footer {
  display: flex;
  gap: 8px;
}

.main {
  flex: 1;
}
