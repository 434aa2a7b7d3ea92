body {
  background: var(--ground);
  color: var(--ink);
  font: 1rem/1.4 var(--ion-font-family);
  overflow-wrap: break-word;
}

:where(h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset, legend) {
  margin: 0;
  padding: 0;
}

:where(ul, ol) {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

:where(button, input) {
  padding: 0;
  border: 0;
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
}

:where(a) {
  color: inherit;
  text-decoration: none;
}

button:enabled {
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: -3px;
}

/* Headings take the focus for screen readers, and are not controls. */
[tabindex='-1']:focus-visible {
  outline: none;
}

h1,
h2,
.display {
  font-family: var(--display);
  font-style: italic;
  font-weight: 700;
  line-height: 1.05;
  text-transform: uppercase;
}

h1 {
  font-size: min(1.5rem, var(--title-limit, 7.5vw), 32px);
}

h2 {
  font-size: min(1.3rem, 34px);
}

h3 {
  font-size: 1rem;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: 0.875rem;
}

.right {
  color: var(--right);
}

.wrong {
  color: var(--wrong);
}

.screen-reader-only {
  position: absolute;
  overflow: hidden;
  width: 1px;
  height: 1px;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 2px 12px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}

/* A page's column scrolls; what is in it keeps its height. */
main > * {
  flex-shrink: 0;
}

/* A figure of the learner's inside a screen that is of use without it. The defaults must not pass for theirs. */
[data-progress='unknown'] .personal {
  display: none !important;
}
