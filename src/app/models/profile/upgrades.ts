import { groupedBy } from '../ordering';
import { DEFAULT_SETTINGS } from '../settings';
import { type Fields, FORMAT_VERSION, hasFields } from './records';

/**
 * What a change of format does to each kind of record. A kind that is left out stays as it is.
 * The records are unchecked: pass a bad value along, and the schemas will catch it afterwards.
 */
interface Upgrade {
  readonly settings?: (settings: Fields) => Fields;
  readonly card?: (card: Fields) => Fields;
  readonly answer?: (answer: Fields) => Fields;
  /** `logged` are the answers that the log holds for this exam. */
  readonly exam?: (exam: Fields, logged: readonly Fields[]) => Fields;
}

/** Format 0 has no version key, and an exam's choices are only in the log. */
const FROM_FORMAT_0: Upgrade = {
  exam(exam, logged) {
    const questionIds: unknown[] = Array.isArray(exam['questionIds']) ? exam['questionIds'] : [];
    const given = questionIds.map((id) => logged.findLast((answer) => answer['questionId'] === id));
    const choices = given.map((answer) => answer?.['chosenIndex'] ?? null);
    const marks = given.map((answer) => answer?.['correct'] ?? false);
    return { choices, ...(exam['state'] !== 'running' && { marks }), doubts: [], ...exam };
  },
};

/** Format 1 is release 1.0's. It knew only the specific test, and kept a pass but not a fail. */
const FROM_FORMAT_1: Upgrade = {
  settings: ({ examPassed, ...settings }) => ({
    ...settings,
    ...(examPassed === true && { outcome: 'passed' }),
    // 100% was the default, and Android applied its font scale on top of it. Null is now what follows that scale.
    ...(settings['textSize'] === 100 && { textSize: null }),
  }),
  exam: (exam) => ({ test: 'specific', ...exam }),
};

/** Format 2 is release 1.1's, which gave a test with no date the other's without asking. */
const FROM_FORMAT_2: Upgrade = {
  settings: (settings) => {
    const { commonTest, examDate, commonExamDate } = settings;
    return { sharedDate: commonTest === true && !!examDate && examDate === commonExamDate, ...settings };
  },
};

/** The highest `serial` in the bank of each release that did not store it, by that release's format. */
const BANK_OF_FORMAT: Readonly<Record<number, number>> = { 1: 772, 2: 1583 };

/** The step at index n takes format n to n + 1. Add one for every change of format, and never alter a released one. */
const UPGRADES: readonly Upgrade[] = [FROM_FORMAT_0, FROM_FORMAT_1, FROM_FORMAT_2];

/** Applies `change` to a record. What is not a record at all is left for the schemas to refuse. */
const changed = (record: unknown, change?: (record: Fields) => Fields): unknown =>
  change && hasFields(record) ? change(record) : record;

const eachChanged = (list: unknown, change?: (record: Fields) => Fields): unknown =>
  change && Array.isArray(list) ? list.map((record) => changed(record, change)) : list;

function answersByExam(log: unknown): Map<unknown, Fields[]> {
  const inExams = (Array.isArray(log) ? log.filter(hasFields) : []).filter((answer) => answer['examId']);
  return groupedBy(inExams, (answer) => answer['examId']);
}

function applyStep(records: Fields, { settings, card, answer, exam }: Upgrade): Fields {
  const { cardStates, answers } = records;
  const logged = exam && answersByExam(answers);
  return {
    ...records,
    settings: changed(records['settings'], settings),
    cardStates: changed(cardStates, (cards) =>
      Object.fromEntries(Object.entries(cards).map(([id, state]) => [id, changed(state, card)])),
    ),
    answers: eachChanged(answers, answer),
    examAttempts: eachChanged(
      records['examAttempts'],
      exam && ((one): Fields => exam(one, logged?.get(one['id']) ?? [])),
    ),
  };
}

/** Brings the four parts of `Records` from `format` to the present one. A setting that is new takes its default. */
export function upgrade(records: Fields, format: number): Fields {
  if (format === FORMAT_VERSION) return records;
  const defaults = { ...DEFAULT_SETTINGS, bankAnnounced: BANK_OF_FORMAT[format] ?? null };
  const withDefaults: Upgrade = { settings: (settings) => ({ ...defaults, ...settings }) };
  return [...UPGRADES.slice(format), withDefaults].reduce(applyStep, records);
}

/** The same for waiting changes, whose settings are only those that changed: they gain none that they did not imply. */
export function upgradeChanges(changes: Fields, format: number): Fields {
  const steps = UPGRADES.slice(format);
  const upgraded = steps.reduce(applyStep, changes);
  const fromNothing = steps.reduce<Fields>((settings, step) => step.settings?.(settings) ?? settings, {});
  const settings = changed(upgraded['settings'], (all) =>
    Object.fromEntries(Object.entries(all).filter(([name, value]) => value !== fromNothing[name])),
  );
  return { ...upgraded, settings };
}
