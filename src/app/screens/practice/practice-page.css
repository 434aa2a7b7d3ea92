/* The title shares the header with the count and two buttons. */
:host {
  --title-limit: 5.6vw;
}

.count {
  font-size: min(1.3rem, 26px);
}

app-meter {
  height: 6px;
  margin: 0 var(--gutter) 10px;
}

.about {
  margin-bottom: -10px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.about b {
  color: var(--ink);
}

/* Low enough for the thumb, with room left for the explanation, so that nothing moves when it appears. */
app-question-card {
  min-height: 58%;
}

app-explanation {
  margin-top: -6px;
}

footer {
  display: flex;
  align-items: center;
}

/* It reaches up over the verdict, to be large enough for a thumb. */
.why {
  position: relative;
  display: flex;
  height: 44px;
  align-items: flex-end;
  margin-top: -24px;
  padding-left: 28px;
  color: var(--accent);
  font-size: min(0.875rem, 16px);
  font-weight: 600;
}

.why:active {
  opacity: 0.55;
}

.verdict {
  margin-right: 12px;
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: min(1.4rem, 7vw);
}

footer .button,
.hint {
  flex: 1;
}

footer .button {
  max-width: 320px;
  margin-left: auto;
  padding-inline: 8px;
  font-size: min(1.25rem, 7vw);
}

/* Three things share the row, and it keeps its height, or the right option would be pushed out of view. */
.leads-to-why .verdict {
  margin-right: 8px;
  font-size: min(1.4rem, 5.4vw);
}

.leads-to-why .button {
  font-size: min(1.25rem, 5.8vw);
  white-space: nowrap;
}

.leads-to-why .button:not(.main) {
  flex: 0 0 48px;
  margin-left: 6px;
}

.hint {
  line-height: 52px;
  font-size: min(0.9375rem, 22px);
  text-align: center;
}

/* A short screen needs the room for the options. */
@media (max-height: 640px) {
  .about:not(.names-test),
  .hint {
    display: none;
  }

  .waiting {
    padding-top: 0;
    padding-bottom: var(--ion-safe-area-bottom, 0px);
    border: 0;
    background: none;
  }
}
