:host {
  /* On a short screen the picture gives way, so that the options stay in view. */
  --picture-width: min(480px, 38vh);
  display: flex;
  flex-direction: column;
  gap: 10px;
  container-type: inline-size;
}

/* It takes any height that the screen gives the card, which brings the options towards the thumb. */
.stem {
  --stem-gap: 14px;
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  justify-content: center;
  gap: var(--stem-gap);
  padding: 16px;
  background: var(--panel);
}

h2 {
  font: 600 1.25rem/1.3 var(--ion-font-family);
  scroll-margin-top: 12px;
  text-transform: none;
}

.options {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

button {
  display: flex;
  min-height: 56px;
  scroll-margin-block: 4px;
  border: 2px solid var(--line);
  background: var(--panel);
}

button[aria-disabled='true'] {
  cursor: default;
}

button[aria-disabled='false']:active {
  background: var(--pressed);
}

.letter {
  display: grid;
  width: 44px;
  flex: none;
  place-content: center;
  padding-right: 4px;
  background: var(--pressed);
  clip-path: polygon(0 0, 100% 0, calc(100% - 8px) 100%, 0 100%);
  font-size: 22px;
}

.wording {
  min-width: 0;
  align-self: center;
  padding: 8px 10px;
  color: var(--ink);
  line-height: 1.3;
}

button[aria-pressed='true'] {
  --highlight: var(--ink);
}

button.right {
  --highlight: var(--right);
  background: var(--right-ground);
}

button.wrong {
  --highlight: var(--wrong);
  background: var(--wrong-ground);
}

button:is([aria-pressed='true'], .right) {
  border-color: var(--highlight);
}

button:is([aria-pressed='true'], .right) .letter {
  background: var(--highlight);
  color: var(--panel);
}

small {
  display: block;
  color: var(--highlight);
  font-size: 0.8125rem;
  font-weight: 700;
}

/* With the largest text, a long word may not fit on a line. */
@container (width < 12em) {
  h2,
  .wording {
    hyphens: auto;
  }
}

@media (max-height: 640px) {
  .stem {
    --stem-gap: 10px;
    padding: 12px;
  }

  h2 {
    font-size: 1.0625rem;
  }

  button {
    min-height: 48px;
  }
}
