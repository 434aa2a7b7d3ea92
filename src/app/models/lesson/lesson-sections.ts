/** A young reader's pace on a text that is new to them. */
const WORDS_A_MINUTE = 150;

export interface Section {
  /** Empty for the introduction. */
  readonly heading: string;
  /** With its heading. */
  readonly markdown: string;
}

/** A lesson's introduction, and then each `##` heading with its text. */
export const sectionsOf = (lessonMarkdown: string): Section[] =>
  lessonMarkdown.split(/^(?=## )/m).map((markdown) => ({ heading: /^## (.+)/.exec(markdown)?.[1] ?? '', markdown }));

/** A picture counts as the words that describe it. */
export const wordCount = (markdown: string): number =>
  markdown.replace(/\]\(.*?\)/g, '').match(/[^\s|>#*-]+/g)?.length ?? 0;

export const readingSeconds = (words: number): number => (60 * words) / WORDS_A_MINUTE;
