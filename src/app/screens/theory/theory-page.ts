import { Component, computed, inject, linkedSignal } from '@angular/core';
import { RouterLink } from '@angular/router';
import {
  mdiAlertOutline,
  mdiBookAlphabet,
  mdiClipboardTextOutline,
  mdiFlagCheckered,
  mdiMagnify,
  mdiPlay,
} from '@mdi/js';
import { Figures } from '../../common/state/figures';
import { QuestionBank } from '../../common/state/question-bank';
import { CourseMeter } from '../../common/ui/course-meter';
import { gradually } from '../../common/ui/gradually';
import { Icon } from '../../common/ui/icon';
import { Page } from '../../common/ui/page';
import { StandingBar } from '../../common/ui/standing-bar';
import { standingTitle } from '../../common/ui/standing-words';
import { stageUrl } from '../../common/ui/step-link';
import { TestTabs } from '../../common/ui/test-tabs';
import { isPending } from '../../models/course/course';
import { groupedBy } from '../../models/ordering';
import type { TestId } from '../../models/theory-test';
import { StageList } from './stage-list';

/** About a screenful. */
const LESSONS_AT_A_TIME = 3;

@Component({
  selector: 'app-theory-page',
  imports: [CourseMeter, Icon, Page, RouterLink, StageList, StandingBar, TestTabs],
  templateUrl: './theory-page.html',
  styleUrl: './theory-page.css',
})
export default class TheoryPage {
  protected readonly figures = inject(Figures);
  protected readonly content = inject(QuestionBank);

  protected readonly icons = {
    search: mdiMagnify,
    signs: mdiAlertOutline,
    glossary: mdiBookAlphabet,
    review: mdiFlagCheckered,
    guide: mdiClipboardTextOutline,
    practise: mdiPlay,
  };
  protected readonly stageUrl = stageUrl;
  private readonly nearest = computed(() => (this.figures.toCome()[0] ?? this.figures.studied()[0])?.test.id);
  protected readonly test = linkedSignal<TestId>(() => this.nearest() ?? 'specific');
  protected readonly passedTitle = computed(() => standingTitle(this.test(), 'passed', this.figures.sitsBoth()));
  protected readonly topics = computed(() => this.figures.topicsOf(this.test()));
  protected readonly course = computed(() => this.figures.courseOf(this.test()));
  protected readonly stagesByTopic = computed(() => groupedBy(this.course(), ({ stage }) => stage.topicId));
  protected readonly stagesDone = computed(() => this.course().filter((stage) => !isPending(stage)).length);
  protected readonly next = computed(() => this.course().find(isPending)?.stage);
  private readonly parts = gradually(1, () => this.topics().length / LESSONS_AT_A_TIME);
  protected readonly rendered = computed(() => this.parts() * LESSONS_AT_A_TIME);
}
