import { type Fields, hasFields } from '../../models/profile/records';

/** A folder of text files. A kill may leave the file being written cut short. */
export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<unknown>;
  delete(name: string): Promise<unknown>;
}

/** Undefined for a file that was cut short. Rejects if it cannot be read, which may pass. */
export async function readJson(folder: Folder, name: string): Promise<unknown> {
  const text = await folder.read(name);
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A file that is replaced by writing the next of a series, so that the last whole one always survives a kill. */
export type NumberedFile = Fields & { readonly serial: number };

/** The whole ones among `names`, oldest first. */
export async function readNumbered(folder: Folder, names: readonly string[]): Promise<NumberedFile[]> {
  const files = await Promise.all(names.map((name) => readJson(folder, name)));
  return files
    .filter((file): file is NumberedFile => hasFields(file) && typeof file['serial'] === 'number')
    .sort((a, b) => a.serial - b.serial);
}
