export interface Topic {
  readonly id: string;
  readonly title: string;
  readonly order: number;
  readonly lessonMarkdown: string;
}
