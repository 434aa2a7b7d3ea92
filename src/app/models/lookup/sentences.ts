/** A sentence shorter than this says too little alone, and stays with the one before it. */
const SHORTEST = 45;

export function sentencesIn(paragraph: string): string[] {
  const sentences: string[] = [];
  for (const sentence of paragraph.replace(/([.?!]) (?=[\p{Lu}¿¡«])/gu, '$1\n').split('\n')) {
    const isShort = Math.min(sentence.length, sentences.at(-1)?.length ?? Infinity) < SHORTEST;
    sentences.push(isShort && sentences.length ? `${sentences.pop()} ${sentence}` : sentence);
  }
  return sentences;
}

const PICTURE = /!\[([^\]]*)\]\([^)]*\)/g;
const cellsOf = (row: string): string[] => row.split(/ *\| */).slice(1, -1);

/** Each row with its columns' names, as a narrow screen shows it. */
function rowsOf([head = '', , ...rows]: readonly string[]): string[] {
  const names = cellsOf(head);
  return rows.map((row) =>
    cellsOf(row)
      .map((cell, column) => (column ? `${names[column]}: ${cell}` : cell))
      .join(' · '),
  );
}

/** A lesson's Markdown as plain sentences, list items and table rows, and apart from them what its pictures show. */
export function lessonSentences(markdown: string): { sentences: string[]; captions: string[] } {
  const blocks = markdown.replace(PICTURE, '').replaceAll('*', '').split(/\n\n+/);
  return {
    sentences: blocks.flatMap((block) => {
      const lines = block.trim().split('\n');
      if (block.startsWith('|')) return rowsOf(lines);
      return lines
        .map((line) => line.replace(/^\s*(?:(?:[->]|#+|\d+\.)(?: |$))+/, ''))
        .filter(Boolean)
        .flatMap(sentencesIn);
    }),
    captions: [...markdown.matchAll(PICTURE)].map(([, caption = '']) => caption),
  };
}
