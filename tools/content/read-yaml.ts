import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { parse } from 'yaml';
import { ContentError } from './content-error';

function checked<T>(schema: v.GenericSchema<unknown, T>, value: unknown, place: string): T {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  throw new ContentError(
    place,
    result.issues.map((issue) => `${v.getDotPath(issue) ?? ''} ${issue.message}`).join('; '),
  );
}

export function readYaml<T>(schema: v.GenericSchema<unknown, T>, file: string): T {
  let value: unknown;
  try {
    value = parse(readFileSync(file, 'utf8'));
  } catch (error) {
    throw new ContentError(file, (error as Error).message);
  }
  return checked(schema, value, file);
}

/** Reads a list of questions, giving each the `place` by which a fault in it is named. */
export function readQuestionList<T>(schema: v.GenericSchema<unknown, T>, file: string): { entry: T; place: string }[] {
  return readYaml(v.array(v.looseObject({ id: v.optional(v.string()) })), file).map((entry, index) => {
    const place = `${file}, question ${entry.id ?? index + 1}`;
    return { entry: checked(schema, entry, place), place };
  });
}
