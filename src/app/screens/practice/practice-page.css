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

app-question-card {
  flex-grow: 1;
}

app-explanation {
  scroll-margin-bottom: 12px;
}

footer {
  display: flex;
  min-height: 52px;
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
  font-size: min(0.9375rem, 22px);
  text-align: center;
}
