import { readFileSync } from 'node:fs';
import { fingerprint, type Question } from '../../src/app/models/bank/question';
import type { TestId } from '../../src/app/models/theory-test';
import { ContentError } from './content-error';

export const OPTION_ORDER_FILE = 'content/option-order.txt';

export const recordedOptionOrder = (): string => readFileSync(OPTION_ORDER_FILE, { encoding: 'utf8', flag: 'a+' });

/**
 * Saved exams hold each choice by its position, so a released option may be reworded but never moved. The record has a
 * line per question ever built: its id and its options' fingerprints. Returns it brought up to date.
 */
export function checkOptionOrder(record: string, questions: readonly Question[]): string {
  const rows = record
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split(' '));
  const known = new Map(rows.map(([id = '', ...prints]) => [id, prints]));
  for (const { id, options } of questions) {
    const prints = options.map((option) => fingerprint(option).toString(36));
    const before = known.get(id) ?? [];
    if (prints.some((print, position) => ![-1, position].includes(before.indexOf(print)))) {
      const remedy = 'Put it back, or give the question a new id. If it was never released, delete its line here.';
      throw new ContentError(`${OPTION_ORDER_FILE}, question ${id}`, `an option has moved. ${remedy}`);
    }
    known.set(id, prints);
  }
  return [...known].map(([id, prints]) => `${[id, ...prints].join(' ')}\n`).join('');
}

/**
 * Returns a function that gives a question's line in the record. New ones are appended, so a higher number is a later
 * question. A line `id@test` marks when an older question joined that test.
 */
export function serialFinder(record: string): (questionId: string, test: TestId) => number {
  const lines = new Map(record.split('\n').map((line, index) => [line.split(' ')[0], index + 1]));
  return (id, test) => lines.get(`${id}@${test}`) ?? lines.get(id) ?? 0;
}
