import { marked, type MarkedToken } from 'marked';
import { pictureAsset } from './schema';
import { ContentError } from './content-error';

export interface Lesson {
  /** The lesson as shipped, its pictures pointing at their built files. */
  readonly markdown: string;
  readonly sections: readonly string[];
  readonly pictures: readonly string[];
}

/** Puts the body of a specific lesson's section in the place of each line `@include topic: Heading`. */
export function withIncludes(source: string, file: string, lessonOf: (topicId: string) => string | undefined): string {
  return source.replace(/^@include (\S+): (.+)$/gm, (line, topicId: string, heading: string) => {
    const section = lessonOf(topicId)
      ?.split(/^## /m)
      .find((text) => text.startsWith(`${heading}\n`));
    if (!section) throw new ContentError(file, `there is no such section: ${line}`);
    return section.slice(heading.length).trim();
  });
}

/** Reads a `lesson.md`, where a picture is written `![what it shows](drawing-name)`. */
export function readLesson(source: string, file: string): Lesson {
  const sections: string[] = [];
  const pictures: string[] = [];
  let markdown = source;
  void marked.walkTokens(marked.lexer(source), (lexed) => {
    const token = lexed as MarkedToken;
    if (token.type === 'link' || token.type === 'html') {
      throw new ContentError(file, `links and HTML are not allowed: ${token.raw}`);
    }
    if (token.type === 'heading') {
      if (token.depth === 1) throw new ContentError(file, 'headings start at ##; the title comes from topic.yaml');
      if (token.depth === 2) sections.push(token.text);
    }
    if (token.type === 'image') {
      if (!token.text) throw new ContentError(file, `the picture ${token.href} needs a description`);
      pictures.push(token.href);
      markdown = markdown.replace(`](${token.href})`, `](${pictureAsset(token.href)})`);
    }
  });
  return { markdown, sections, pictures };
}
