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

/* Two pictures to a row on a small phone, or three signs, and fewer as the text grows. */
.lesson .gallery {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(var(--cell, 140px), 5.5rem), 1fr));
  gap: 10px 6px;
  font-size: 0.8125rem;
  line-height: 1.2;
  text-align: center;
}

.lesson .gallery.square {
  --cell: 96px;
}

.lesson .square .picture {
  aspect-ratio: 1;
  object-fit: cover;
}

.lesson figcaption {
  margin-top: 4px;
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
