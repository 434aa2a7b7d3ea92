.settings {
  margin-right: -10px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 2px;

  a {
    display: flex;
    flex: 1 1 6rem;
    flex-direction: column;
    align-items: center;
    gap: 2px;
    padding: 10px 4px 8px;
    background: var(--panel);
    font-size: 0.875rem;
    font-weight: 600;
    line-height: 1.2;
    text-align: center;
  }

  a:active {
    background: var(--pressed);
  }

  small {
    margin-top: auto;
    color: var(--muted);
    font-size: 0.75rem;
    font-weight: 400;
  }
}

.memory {
  gap: 2px;
  padding-block: 10px;
}
