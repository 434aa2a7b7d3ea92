import { Injectable } from '@angular/core';
import { distinctUntilChanged, filter, fromEvent, interval, map, merge, type Observable, share } from 'rxjs';
import { storableTime } from '../../models/time/wrong-clock';

/** The time, and the app's comings and goings. A tick only means "look again": never count ticks. */
@Injectable({ providedIn: 'root' })
export class Clock {
  private readonly visibility = fromEvent(document, 'visibilitychange');

  /** Capacitor sends `resume` and `pause`; a browser only changes the page's visibility. */
  readonly resumes = merge(fromEvent(document, 'resume'), this.visibility.pipe(filter(() => !document.hidden)));
  readonly pauses = merge(fromEvent(document, 'pause'), this.visibility.pipe(filter(() => document.hidden)));

  readonly seconds: Observable<Date> = merge(interval(1000), this.resumes).pipe(
    map(() => this.now()),
    share(),
  );

  /** Ticks when the wall clock shows another minute, as it also does in another time zone. */
  readonly minutes: Observable<Date> = this.seconds.pipe(
    distinctUntilChanged(
      (a, b) => a === b,
      (now) => Math.floor(now.getTime() / 60_000) - now.getTimezoneOffset(),
    ),
  );

  now(): Date {
    return storableTime(Date.now());
  }

  /** Milliseconds on a counter that setting the clock does not move. It may stand still while the phone sleeps. */
  steadyMs(): number {
    return performance.now();
  }
}
