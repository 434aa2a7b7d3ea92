.field {
  display: flex;
  flex: none;
  align-items: center;
  gap: 8px;
  margin: 0 var(--gutter) 10px;
  padding-left: 12px;
  border: 2px solid var(--muted);
  background: var(--panel);
}

.field:has(input:focus) {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
}

input {
  min-width: 0;
  min-height: 48px;
  flex: 1;
  appearance: none;
  outline: none;
  text-overflow: ellipsis;
}

input::placeholder {
  color: var(--muted);
  font-size: min(1rem, 6.5vw);
  opacity: 1;
}

input::-webkit-search-cancel-button {
  display: none;
}

[role='status'] {
  margin-bottom: -8px;
  overflow-wrap: anywhere;
}

.examples {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.examples button {
  min-height: 44px;
  padding: 0 14px;
  background: var(--panel);
  font-weight: 600;
}

.examples button:active {
  background: var(--pressed);
}
