.lesson {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-bottom: 14px;
  line-height: 1.5;
}

.lesson h2 {
  padding-top: 12px;
  border-top: 2px solid var(--ink);
  font-size: min(1.45rem, 36px);
}

.lesson :is(ul, ol) {
  padding-left: 1.25em;
  list-style: revert;
}

.lesson li + li,
.lesson blockquote p + p {
  margin-top: 6px;
}

.lesson blockquote {
  margin: 0;
  padding: 12px 14px;
  border-left: 4px solid var(--doubt);
  background: var(--doubt-ground);
}

/* With large text a table scrolls inside its own box, not the page. */
.lesson .table {
  overflow-x: auto;
}

.lesson table {
  width: 100%;
  border-collapse: collapse;
  background: var(--panel);
  font-size: 0.9375rem;
  line-height: 1.3;
}

.lesson :is(th, td) {
  padding: 8px;
  border-bottom: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
}

.lesson th {
  background: var(--board);
  color: #f6f8f1;
}
