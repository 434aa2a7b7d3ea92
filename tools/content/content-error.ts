/** A fault in the content's sources. Its message names the file, and is all that a writer needs to see. */
export class ContentError extends Error {
  constructor(place: string, problem: string) {
    super(`${place}: ${problem}`);
    this.stack = this.message;
  }
}
