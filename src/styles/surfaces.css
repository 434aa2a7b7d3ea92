.board,
.panel,
.notice {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
}

.board {
  background: var(--board);
  color: var(--ink);
  clip-path: var(--cut);
}

/* A page's main actions, under the thumb. */
footer {
  flex: none;
  padding: 10px var(--gutter) max(10px, var(--ion-safe-area-bottom, 0px));
  border-top: 1px solid var(--line);
  background: var(--panel);
}

/* The figure that a board holds out. */
.headline {
  color: var(--accent);
  font-size: min(2.9rem, 15vw, 64px);
  line-height: 0.95;
}

.panel {
  background: var(--panel);
}

.notice {
  gap: 4px;
  padding: 12px 14px;
  border-left: 4px solid var(--doubt);
  background: var(--doubt-ground);
}

/* A row of numerals, each with its name below: <dl> with a <div> per figure. */
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;

  > div {
    display: flex;
    flex: 1 1 5.5rem;
    flex-direction: column;
    padding: 10px 12px;
    background: var(--panel);
  }

  dt {
    font-size: 0.875rem;
    font-weight: 600;
  }

  dd {
    color: var(--muted);
    font-size: 0.8125rem;
    line-height: 1.25;
  }

  .display {
    order: -1;
    color: var(--ink);
    font-size: 2.1rem;
  }
}

.rows {
  display: flex;
  flex-direction: column;
  gap: 2px;
}

.row {
  display: flex;
  width: 100%;
  min-height: 56px;
  align-items: center;
  gap: 12px;
  padding: 8px 12px 8px 16px;
  background: var(--panel);

  > .duration {
    flex: none;
    font-size: min(0.875rem, 18px);
    line-height: 1.2;
    text-align: right;
  }

  /* With the largest text on a narrow phone, a long word needs the icons' room. */
  @container (width < 12em) {
    > app-icon {
      display: none;
    }
  }

  &:is(a, button):active {
    background: var(--pressed);
  }

  > .text {
    min-width: 0;
    flex: 1;
    font-size: min(1rem, 8vw);
    font-weight: 600;
    line-height: 1.25;
  }

  small {
    display: block;
    margin-top: 2px;
    color: var(--muted);
    font-size: 0.8125em;
    font-weight: 400;
  }
}

.pair {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > * {
    flex: 1 1 auto;
  }
}

/* A sheet's buttons, which stay in view while a tall picker scrolls behind them. */
.sheet-actions {
  position: sticky;
  z-index: 2;
  bottom: var(--ion-safe-area-bottom, 0px);
  margin-block: -8px;
  padding-block: 8px;
  background: var(--panel);

  .button {
    padding-inline: 8px;
    font-size: min(1.25rem, 22px);
  }
}

/* A drawing, or the placeholder that stands in for it. All drawings are 320 by 200. */
.picture {
  display: grid;
  width: 100%;
  aspect-ratio: 8 / 5;
  place-content: center;
  background: var(--picture-plate);
  color: #3c444c;
}
