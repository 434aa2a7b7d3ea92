import { Component, inject } from '@angular/core';
import { version } from '../../../../package.json';
import { QuestionBank } from '../../common/state/question-bank';
import { CommonTestNotice } from '../../common/ui/common-test-notice';
import { Page } from '../../common/ui/page';
import { Sheet } from '../../common/ui/sheet';

@Component({
  selector: 'app-about-page',
  imports: [CommonTestNotice, Page, Sheet],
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
  protected readonly bank = inject(QuestionBank).bank();
  protected readonly version = version;
}
