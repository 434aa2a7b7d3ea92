.row {
  flex-wrap: wrap;
  gap: 8px 12px;
  padding: 8px;
}

/* With large text the words drop below the picture. */
.row > .text {
  flex-basis: 8rem;
}

.meaning {
  width: 100%;
  padding: 0 4px 4px;
}
