import { afterRenderEffect, Directive, ElementRef, inject, input, ViewContainerRef } from '@angular/core';
import { type Glossary, MARKS_IN_A_PARAGRAPH, type Mention } from '../../models/lookup/glossary';
import { Reference } from '../state/reference';
import { TermSheet } from './term-sheet';

const PARAGRAPH = 'p, li, td';
const MARK = '.term-mark';

function textNodesIn(element: Element): Text[] {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const nodes: Text[] = [];
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes;
}

/** A `<span>`, because a `<button>` of several words could not break across lines. */
function mark(node: Text, { term, start, end }: Mention): void {
  const span = Object.assign(document.createElement('span'), { className: 'term-mark', role: 'button', tabIndex: 0 });
  span.dataset['term'] = term.name;
  span.setAttribute('aria-haspopup', 'dialog');
  const range = new Range();
  range.setStart(node, start);
  range.setEnd(node, end);
  range.surroundContents(span);
}

function markTerms(host: HTMLElement, glossary: Glossary): void {
  const marked = new Set([...host.querySelectorAll<HTMLElement>(MARK)].map(({ dataset }) => dataset['term']));
  for (const node of textNodesIn(host)) {
    const paragraph = node.parentElement?.closest(PARAGRAPH);
    if (!paragraph || !host.contains(paragraph) || node.parentElement?.closest('a, button, dialog')) continue;
    const mentions = glossary
      .mentionsIn(node.data)
      .filter(({ term }) => !marked.has(term.name))
      .slice(0, MARKS_IN_A_PARAGRAPH - paragraph.querySelectorAll(MARK).length);
    // From the end, so that the earlier ones keep their offsets.
    for (const mention of mentions.reverse()) {
      mark(node, mention);
      marked.add(mention.term.name);
    }
  }
}

/**
 * Underlines the first use of each glossary term in the element's paragraphs, and shows its meaning when tapped.
 * It splits text nodes, so bind the text by `[textContent]` or `[innerHTML]`, never by interpolation.
 */
@Directive({
  selector: '[appMarkedTerms]',
  host: { '(click)': 'explain($event)', '(keydown.enter)': 'explain($event)', '(keydown.space)': 'explain($event)' },
})
export class MarkedTerms {
  private readonly glossary = inject(Reference).glossary;
  private readonly container = inject(ViewContainerRef);

  /** Whatever the text comes from. The terms are marked again when it changes. */
  readonly source = input.required<unknown>({ alias: 'appMarkedTerms' });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      this.source();
      markTerms(host, this.glossary.value());
    });
  }

  protected explain(event: Event): void {
    const tapped = (event.target as Element).closest<HTMLElement>(MARK);
    const term = this.glossary.value().named(tapped?.dataset['term']);
    if (!term) return;
    event.preventDefault();
    this.container.clear();
    this.container.createComponent(TermSheet).setInput('term', term);
  }
}
