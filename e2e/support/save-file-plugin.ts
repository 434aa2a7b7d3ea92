/** Stands in for `SaveFilePlugin.java` and the system's "save as" screen behind it. */
export class SaveAs {
  isCancelled = false;
  /** What the chosen place fails with, as Java words it. */
  error = null;
  /** The files that now exist outside the app. */
  saved = [];
  #files;

  constructor(files) {
    this.#files = files;
  }

  methods = {
    save: ({ name, uri }) => {
      if (this.isCancelled) return { saved: false };
      const text = this.#files.texts.get(uri.replace('file:///', ''));
      if (text === undefined) throw new Error('open failed: ENOENT (No such file or directory)');
      if (this.error) throw new Error(this.error);
      this.saved.push({ name, text });
      return { saved: true };
    },
  };
}
