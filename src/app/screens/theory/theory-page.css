.link {
  align-self: center;
  font-size: min(1rem, 20px);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;
  margin-bottom: -6px;

  a {
    display: flex;
    flex: 1 1 min-content;
    flex-direction: column;
    align-items: center;
    padding: 7px 4px 6px;
    background: var(--panel);
    font-size: min(0.875rem, 18px);
    font-weight: 600;
    line-height: 1.2;
    text-align: center;
  }

  a:last-child {
    flex-basis: 5.5rem;
  }

  a:active {
    background: var(--pressed);
  }
}

app-test-tabs {
  margin-bottom: -6px;
}

.board {
  gap: 0;
  padding-block: 4px 14px;
}

.board .spread {
  min-height: 44px;
  row-gap: 0;
}

.board h2 {
  padding-block: 10px;
}

/* Lessons out of view are not laid out as they are added. */
li {
  contain-intrinsic-height: auto 16rem;
  content-visibility: auto;
}

.lesson-row {
  display: flex;
  gap: 2px;
  margin-bottom: 2px;
}

.row {
  min-width: 0;
  gap: 10px;
  padding: 10px 10px 8px 8px;
}

.row > .text {
  font-size: min(1rem, 7vw);
}

.icon-button {
  background: var(--panel);
  color: var(--accent);
}

.order {
  display: grid;
  width: 38px;
  height: 36px;
  flex: none;
  place-content: center;
  background: var(--board);
  clip-path: polygon(7px 0, 100% 0, calc(100% - 7px) 100%, 0 100%);
  color: var(--lime);
  font-size: 22px;
}

/* With the largest text, a long word of the title needs the number's room. */
ol {
  container-type: inline-size;
}

@container (width < 13em) {
  .row {
    flex-direction: column;
    align-items: stretch;
    gap: 4px;
  }
}
