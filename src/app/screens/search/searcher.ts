import { inject, Injectable, signal } from '@angular/core';
import { QuestionBank } from '../../common/state/question-bank';
import { Reference } from '../../common/state/reference';
import { Store } from '../../common/state/store';
import {
  guideEntries,
  questionEntries,
  type SearchEntry,
  sectionEntries,
  signEntries,
  termEntries,
} from '../../models/lookup/search-entries';
import { type Findings, SearchIndex } from '../../models/lookup/search-index';
import { sum } from '../../models/ordering';
import { heldBackIds } from '../../models/practice/practice-queue';
import type { TestId } from '../../models/theory-test';

/**
 * How many characters are indexed between two chances to handle a key: a few milliseconds on a slow phone. The first
 * slices are short, because nearly all of their words are new and have to be stemmed.
 */
const SLICE = { first: 300, growth: 50, longest: 5000 } as const;

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Returns a function to await after each piece of work, with its characters. It pauses when a slice is full. */
function inSlices(): (characters: number) => Promise<void> | undefined {
  let [done, slice]: [number, number] = [0, SLICE.first];
  return (characters) => {
    done += characters;
    if (done < slice) return undefined;
    [done, slice] = [0, Math.min(SLICE.longest, slice + SLICE.growth)];
    return pause();
  };
}

interface Progress {
  readonly index: SearchIndex;
  readonly stage: 'building' | 'ready' | 'failed';
}

/** Builds the index in slices when search is first opened, and keeps it. What is indexed so far can be searched. */
@Injectable({ providedIn: 'root' })
export class Searcher {
  private readonly content = inject(QuestionBank);
  private readonly reference = inject(Reference);
  private readonly store = inject(Store);
  private readonly progress = signal<Progress>({ index: new SearchIndex(), stage: 'building' });
  /** The tests of the latest build. An earlier build that is still going no longer reports. */
  private tests?: readonly TestId[];

  stage(): Progress['stage'] {
    return this.progress().stage;
  }

  find(typed: string): Findings {
    return this.progress().index.find(typed, heldBackIds(this.store.profile().examAttempts));
  }

  /** Does nothing if the index is already for the tests that the learner sits. */
  prepare(): void {
    const tests = this.content.tests();
    if (tests === this.tests && this.stage() !== 'failed') return;
    this.tests = tests;
    const report = (change: Partial<Progress>): void => {
      if (tests === this.tests) this.progress.update((progress) => ({ ...progress, ...change }));
    };
    report({ index: new SearchIndex(), stage: 'building' });
    this.build(tests, (index) => report({ index })).then(
      () => report({ stage: 'ready' }),
      () => report({ stage: 'failed' }),
    );
  }

  private async build(tests: readonly TestId[], publish: (index: SearchIndex) => void): Promise<void> {
    const { content, reference } = this;
    const [synonyms, glossary, families, examGuide] = await Promise.all([
      reference.synonyms.load(),
      reference.glossary.load(),
      reference.signFamilies.load(),
      reference.examGuide.load(),
    ]);
    const index = new SearchIndex();
    const pace = inSlices();
    const addInSlices = async (entries: Iterable<SearchEntry>): Promise<void> => {
      for (const entry of entries) {
        index.add(entry);
        await pace(entry.title.length + sum(entry.sentences, ({ length }) => length));
      }
      publish(index);
      await pause();
    };
    for (const line of synonyms) {
      index.addSynonyms(line);
      await pace(line.typed.join().length);
    }
    await addInSlices(termEntries(glossary.terms));
    await addInSlices(signEntries(families));
    await addInSlices(guideEntries(examGuide));
    await Promise.all([content.loadLessons(tests), content.loadQuestions(tests)]);
    const contents = tests.map((test) => ({
      test,
      lessons: content.lessons(test),
      questions: content.questions(test).questions,
    }));
    await addInSlices(sectionEntries(contents));
    await addInSlices(questionEntries(contents));
  }
}
