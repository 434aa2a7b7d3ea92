/** What the build tells the service worker about its release. */
export interface Release {
  /** Changes when any file does. */
  readonly id: string;
  /** Everything but the pictures. */
  readonly files: readonly ReleaseFile[];
  /** A gzipped `PicturePack`. Hundreds of pictures would take too long at one request each. */
  readonly picturePack: ReleaseFile;
}

export interface ReleaseFile {
  readonly path: string;
  /** The file's hash, in the form that `fetch` checks. */
  readonly integrity: string;
}

/** Each picture's SVG text, by its path. */
export type PicturePack = Readonly<Record<string, string>>;
