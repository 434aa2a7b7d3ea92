export interface TopicHeading {
  /** No two topics share one, even in different tests. */
  readonly id: string;
  readonly title: string;
  /** Its number within its test. */
  readonly order: number;
}

export interface Topic extends TopicHeading {
  readonly lessonMarkdown: string;
}
