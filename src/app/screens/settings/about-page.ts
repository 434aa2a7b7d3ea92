import { Component, inject } from '@angular/core';
import { version } from '../../../../package.json';
import { QuestionBank } from '../../common/state/question-bank';
import { Page } from '../../common/ui/page';
import { Sheet } from '../../common/ui/sheet';
import { testName } from '../../common/ui/words';

@Component({
  selector: 'app-about-page',
  imports: [Page, Sheet],
  templateUrl: './about.html',
  styles: `
    iframe {
      width: 100%;
      height: 65vh;
      border: 0;
    }
  `,
})
export default class AboutPage {
  protected readonly syllabuses = inject(QuestionBank).syllabuses;
  protected readonly testName = testName;
  protected readonly version = version;
}
