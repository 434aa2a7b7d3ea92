.lesson {
  display: flow-root;
  padding-bottom: 2px;
  line-height: 1.5;
}

.lesson > * {
  margin-bottom: 12px;
}

.lesson > app-speak-button {
  float: right;
  margin: 2px -8px 0 4px;
}

.lesson > div > h2 {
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

/* The sentence that search found. */
.lesson .pointed-out {
  background: var(--doubt-ground);
  box-shadow: 0 0 0 4px var(--doubt-ground);
}

.lesson :is(blockquote .pointed-out, tr.pointed-out) {
  box-shadow: none;
  outline: 2px solid var(--doubt);
  outline-offset: 2px;
}

.lesson tr.pointed-out {
  outline-offset: -2px;
}

/* Two pictures to a row on a small phone, or three signs, and fewer as the text grows. */
.lesson .gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(var(--cell, 140px), 5.5rem, 156px), 1fr));
  gap: 10px 6px;
  font-size: min(0.8125rem, 20px);
  hyphens: auto;
  line-height: 1.2;
  text-align: center;
}

.lesson .gallery.narrow {
  --cell: 96px;
}

.lesson .narrow app-content-image > * > .picture,
.lesson .narrow app-content-image > .picture {
  aspect-ratio: 6 / 5;
  object-fit: cover;
}

/* On a picture this small, the magnifier would cover part of the sign. */
.lesson .gallery app-content-image > button > app-icon {
  display: none;
}

.lesson figcaption {
  margin-top: 4px;
}

/* Its font size is a tenth of the width that its columns need, so the query below can tell when they do not fit. */
.lesson .table {
  container: table / inline-size;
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

.lesson .column {
  display: none;
  color: var(--muted);
}

/* Each row becomes a card: its first cell is the title, and the others are named after their columns. */
@container table (width < 10em) {
  .lesson :is(table, tbody, tr, td) {
    display: block;
  }

  .lesson thead {
    display: none;
  }

  .lesson tr {
    padding: 8px 12px;
    border-bottom: 2px solid var(--ground);
  }

  .lesson td {
    padding: 2px 0;
    border: 0;
  }

  .lesson td:first-child {
    font-weight: 700;
  }

  .lesson .column {
    display: inline;
  }
}
