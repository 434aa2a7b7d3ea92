/** How often the screen is looked at while a lesson is open. */
export const LOOK_MS = 1000;
/** A section that was on show for fewer looks was only scrolled past. */
const LOOKS_TO_READ = 3;
/** A section is the learner's place while it fills at least this much of the screen's top. */
const PLACE_SHARE = 0.25;

/** Where a section is at one look: 0 is the top of the screen, and 1 the bottom. */
export interface Span {
  readonly heading: string;
  readonly top: number;
  readonly bottom: number;
  /** The anchor of the paragraph at the top of the screen, if that is one of its own. */
  readonly at?: string;
}

/** What has been on show since a lesson was opened. */
export interface Visit {
  readonly looks: ReadonlyMap<string, number>;
  readonly endsSeen: ReadonlySet<string>;
  /** Null at the top of the lesson, and at its end: a finished lesson opens at the top again. */
  readonly place: string | null;
  /** The anchor of the paragraph within that section. */
  readonly at?: string;
  /** Whether the place was the same at the look before. */
  readonly isSettled: boolean;
}

export const NEW_VISIT: Visit = { looks: new Map(), endsSeen: new Set(), place: null, isSettled: false };

export function afterLook(visit: Visit, spans: readonly Span[], lastHeading: string | undefined): Visit {
  const onShow = spans.filter(({ heading, top, bottom }) => heading && top < 1 && bottom > 0);
  const ends = onShow.filter(({ bottom }) => bottom <= 1).map(({ heading }) => heading);
  const leading = spans.find(({ bottom }) => bottom > PLACE_SHARE);
  const place = !leading?.heading || ends.includes(lastHeading ?? '') ? null : leading.heading;
  const at = place ? leading?.at : undefined;
  return {
    looks: new Map([
      ...visit.looks,
      ...onShow.map(({ heading }) => [heading, (visit.looks.get(heading) ?? 0) + 1] as const),
    ]),
    endsSeen: new Set([...visit.endsSeen, ...ends]),
    place,
    at,
    isSettled: place === visit.place && at === visit.at,
  };
}

/** The sections that stayed on show for a while, and were seen to their end. */
export const sectionsRead = ({ looks, endsSeen }: Visit): string[] =>
  [...endsSeen].filter((heading) => (looks.get(heading) ?? 0) >= LOOKS_TO_READ);
