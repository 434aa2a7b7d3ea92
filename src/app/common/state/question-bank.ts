import { Injectable, signal } from '@angular/core';
import { indexBank } from '../../models/bank';
import type { Topic } from '../../models/topic';
import { readQuestions, readTopics } from '../device/bundled-content';

/** The bundled content. Screens open only after the questions have loaded, and those that need them, the topics. */
@Injectable({ providedIn: 'root' })
export class QuestionBank {
  private readonly loadedBank = signal(indexBank([]));
  private readonly loadedTopics = signal<readonly Topic[]>([]);

  readonly bank = this.loadedBank.asReadonly();
  readonly topics = this.loadedTopics.asReadonly();
  readonly ready: Promise<void> = readQuestions().then((questions) => this.loadedBank.set(indexBank(questions)));

  async loadTopics(): Promise<void> {
    if (this.topics().length === 0) this.loadedTopics.set(await readTopics());
  }

  topic(id: string | undefined): Topic | undefined {
    return this.topics().find((topic) => topic.id === id);
  }
}
