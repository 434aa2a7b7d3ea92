.button {
  display: flex;
  min-height: 52px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 6px 16px;
  background: var(--pressed);
  color: var(--ink);
  clip-path: var(--cut);
  font: italic 700 min(1.25rem, 26px) / 1.05 var(--display);
  text-align: center;
  text-transform: uppercase;

  &.main {
    background: var(--lime);
    color: var(--on-lime);
    outline-color: var(--on-lime);
    outline-offset: -6px;
  }

  &:active {
    filter: brightness(0.85);
  }

  &:disabled {
    background: var(--pressed);
    color: var(--muted);
    opacity: 0.6;
  }
}

.icon-button,
.link {
  display: inline-flex;
  min-width: 44px;
  min-height: 44px;
  align-items: center;
  gap: 6px;

  &:active {
    opacity: 0.55;
  }
}

.icon-button {
  flex: none;
  justify-content: center;
}

.link {
  align-self: flex-start;
  color: var(--accent);
  font-weight: 600;
}

/* One choice among a few, as labels around radio buttons. */
.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;

  label {
    position: relative;
    display: grid;
    min-height: 44px;
    flex: 1 1 auto;
    place-content: center;
    padding: 6px 4px;
    background: var(--pressed);
    font-size: min(1rem, 22px);
    font-weight: 600;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--ink);
    color: var(--ground);
  }

  label:has(:focus-visible) {
    outline: 3px solid var(--accent);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    cursor: pointer;
    opacity: 0;
  }
}

/* The knob of a row with role="switch". */
.switch {
  width: 50px;
  height: 28px;
  flex: none;
  padding: 3px;
  border: 2px solid var(--muted);
  transform: skewX(-10deg);
}

.switch::before {
  display: block;
  width: 18px;
  height: 100%;
  background: var(--muted);
  content: '';
  transition: translate 120ms;
}

[aria-checked='true'] .switch {
  border-color: var(--on-lime);
  background: var(--lime);
}

[aria-checked='true'] .switch::before {
  background: var(--on-lime);
  translate: 22px;
}

:disabled .switch {
  opacity: 0.4;
}

ion-alert {
  .alert-wrapper.alert-wrapper {
    max-width: min(22.5rem, 100vw - 32px);
    border: 1px solid var(--line);
    border-radius: 0;
  }

  .alert-title.alert-title {
    font-size: min(1.25rem, 7.5vmin);
  }

  /* Ionic's own limit cuts large text off well before the screen is full. */
  .alert-message.alert-message {
    max-height: none;
    font-size: min(1rem, 6.5vmin);
  }

  /* Always side by side: buttons that wrap are stacked by Ionic a frame later, in the opposite order. */
  .alert-button-group.alert-button-group {
    flex: none;
    flex-flow: row nowrap;
  }

  .alert-button.alert-button {
    min-width: 0;
    min-height: 44px;
    font-size: min(1rem, 6vw, 24px);
    font-weight: 600;
    text-transform: none;
  }

  .alert-button.alert-button-role-destructive {
    color: var(--wrong);
  }
}

/* A glossary term within a text. The padding widens its target without moving the lines. */
.term-mark {
  padding-block: 8px;
  cursor: pointer;
  outline-offset: -6px;
  text-decoration: underline dotted var(--accent) 2px;
  text-underline-offset: 3px;

  &:active {
    opacity: 0.55;
  }
}
