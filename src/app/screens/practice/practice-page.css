.count {
  font-size: min(1.3rem, 26px);
}

app-meter {
  height: 6px;
  margin: 0 var(--gutter) 10px;
}

.topic {
  margin-bottom: -10px;
  font-size: 0.8125rem;
  font-weight: 600;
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

.verdict {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-right: 12px;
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

.hint {
  line-height: 52px;
  font-size: min(0.9375rem, 22px);
  text-align: center;
}

/* A short screen needs the room for the options. */
@media (max-height: 640px) {
  .topic,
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
