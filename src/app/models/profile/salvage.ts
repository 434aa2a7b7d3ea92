import * as v from 'valibot';
import { Answer } from '../answer';
import { CardState, type CardStates } from '../card-state';
import { ExamAttempt } from '../exam/exam';
import { sum } from '../ordering';
import { type Fields, hasFields } from './records';
import { formatOf, type PagedList } from './stored-format';
import type { StoredValues } from './stored-keys';
import { upgrade } from './upgrades';

/** The valid records of a store, in the present format, and how many entries it had, valid or not. */
export interface Salvage {
  /** Unchecked: `salvageFields` takes them one by one. */
  readonly settings: unknown;
  readonly answers: Answer[];
  readonly examAttempts: ExamAttempt[];
  readonly cardStates: CardStates;
  readonly entries: { readonly answers: number; readonly exams: number; readonly cards: number };
}

export function validRecords<T>(schema: v.GenericSchema<unknown, T>, list: unknown): T[] {
  return (Array.isArray(list) ? list : []).flatMap((record) => {
    const { success, output } = v.safeParse(schema, record, { abortEarly: true });
    return success ? [output] : [];
  });
}

/** Goes by the keys that are there, not by the `archive` key, which may be what is damaged. */
function wholeList(stored: StoredValues, list: PagedList): unknown[] {
  const pageNumber = (key: string): number => Number(key.slice(list.length + 1));
  const pages = Object.keys(stored).filter((key) => key.startsWith(`${list}.`));
  return [...pages.sort((a, b) => pageNumber(a) - pageNumber(b)), list].flatMap((key) => stored[key] ?? []);
}

/** `stored` is every key of a store of any format up to the present one. */
export function salvage(stored: StoredValues): Salvage {
  const [answers, examAttempts] = [wholeList(stored, 'answers'), wholeList(stored, 'examAttempts')];
  const records = upgrade({ ...stored, answers, examAttempts }, formatOf(stored));
  const cards = Object.entries(hasFields(records['cardStates']) ? records['cardStates'] : {});
  const underOwnId = cards.filter(([id, card]) => hasFields(card) && card['questionId'] === id).map(([, card]) => card);
  return {
    settings: records['settings'],
    answers: validRecords(Answer, records['answers']),
    examAttempts: validRecords(ExamAttempt, records['examAttempts']),
    cardStates: Object.fromEntries(validRecords(CardState, underOwnId).map((card) => [card.questionId, card])),
    entries: { answers: answers.length, exams: examAttempts.length, cards: cards.length },
  };
}

/**
 * The first of `candidates` that fits `schema`. An object is put together field by field, at any depth.
 * `lost` counts the fields for which no candidate had a valid value, and which are taken from `fallback`.
 * A list among them keeps its valid items.
 */
export function salvageFields<T>(
  schema: v.GenericSchema<unknown, T>,
  candidates: readonly unknown[],
  fallback: T,
): { value: T; lost: number } {
  if ('entries' in schema && hasFields(fallback)) {
    const fields = Object.entries(schema.entries as Record<string, v.GenericSchema>).map(([name, field]) => {
      const values = candidates.filter(hasFields).map((candidate) => candidate[name]);
      return { name, ...salvageFields(field, values, (fallback as Fields)[name]) };
    });
    const joined = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
    if (v.is(schema, joined)) return { value: joined as T, lost: sum(fields, ({ lost }) => lost) };
  }
  const valid = validRecords(schema, candidates);
  if (valid.length > 0) return { value: valid[0] as T, lost: 0 };
  const validItems = 'item' in schema && validRecords(schema.item as v.GenericSchema, candidates.find(Array.isArray));
  return {
    value: validItems && validItems.length > 0 && v.is(schema, validItems) ? (validItems as T) : fallback,
    lost: 1,
  };
}

/** `records` with those that only `spare` has, each after the record that it follows there. */
export function filledFrom<T extends { readonly id: string }>(records: readonly T[], spare: readonly T[]): T[] {
  const present = new Set(records.map(({ id }) => id));
  const atStart: T[] = [];
  const after = new Map<string, T[]>();
  let gap = atStart;
  for (const record of spare) {
    if (present.has(record.id)) after.set(record.id, (gap = []));
    else gap.push(record);
  }
  return [...atStart, ...records.flatMap((record) => [record, ...(after.get(record.id) ?? [])])];
}
