import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DOMParser, type Element, onErrorStopParsing, XMLSerializer } from '@xmldom/xmldom';
import { optimize } from 'svgo';
import { ContentError } from './content-error';

/** Every picture has this shape, so that screens can reserve its space before it loads. */
const VIEW_BOX = '0 0 320 200';

/** Pictograms from open libraries, 24 units square, by the prefix of their id. */
const LIBRARIES: Readonly<Record<string, string>> = {
  'mdi-': 'node_modules/@mdi/svg/svg',
  'mapillary-': 'node_modules/@rapideditor/mapillary_sprite_source/package_signs',
};

const serialize = (element: Element): string => new XMLSerializer().serializeToString(element);
const svgFiles = (folder: string): string[] => readdirSync(folder).filter((name) => name.endsWith('.svg'));

function readSvg(file: string): Element {
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing });
    return parser.parseFromString(readFileSync(file, 'utf8'), 'image/svg+xml').documentElement as Element;
  } catch (error) {
    throw new ContentError(file, (error as Error).message);
  }
}

export const drawingNames = (root: string): string[] =>
  svgFiles(join(root, 'drawings')).map((file) => basename(file, '.svg'));

/** The top-level elements of `drawings/parts/*.svg`, by id. */
function readParts(root: string): Map<string, string> {
  const folder = join(root, 'drawings', 'parts');
  const parts = new Map<string, string>();
  for (const file of svgFiles(folder).map((name) => join(folder, name))) {
    for (const part of readSvg(file).children) {
      const id = part.getAttribute('id') ?? '';
      if (parts.has(id)) throw new ContentError(file, `the part "${id}" is already defined`);
      parts.set(id, serialize(part));
    }
  }
  return parts;
}

/** A traced sign has black hairlines around its frame. They start far from the centre, unlike the symbol's outlines. */
function withoutSlivers(path: string): string {
  const outlines = path.split(/(?=M)/).filter((outline) => {
    const [x = 0, y = 0] = (outline.match(/-?\d*\.?\d+/g) ?? []).map(Number);
    return Math.hypot(x - 12, y - 12) < 10;
  });
  return outlines.join('');
}

/** A library's black shapes, which take the `fill` of their `<use>`. Its frames and backgrounds are coloured. */
function pictogram(id: string): string | undefined {
  const [prefix, folder] = Object.entries(LIBRARIES).find(([start]) => id.startsWith(start)) ?? ['', ''];
  const file = join(folder, `${id.slice(prefix.length)}.svg`);
  if (!prefix || !existsSync(file)) return undefined;
  const shapes = [...readSvg(file).children].filter((shape) => !shape.hasAttribute('fill'));
  if (prefix === 'mapillary-') {
    for (const shape of shapes) shape.setAttribute('d', withoutSlivers(shape.getAttribute('d') ?? ''));
  }
  return `<g id="${id}">${shapes.map(serialize).join('')}</g>`;
}

function bodyOf(file: string): string {
  const drawing = readSvg(file);
  if (drawing.getAttribute('viewBox') !== VIEW_BOX) throw new ContentError(file, `the viewBox must be "${VIEW_BOX}"`);
  return [...drawing.children].map(serialize).join('');
}

/** A whole drawing as a part of another, centred on the origin like every part. */
function drawingAsPart(id: string, file: string): string | undefined {
  return existsSync(file) ? `<g id="${id}" transform="translate(-160 -100)">${bodyOf(file)}</g>` : undefined;
}

const references = (svg: string): string[] => [...svg.matchAll(/(?:href="|url\()#([\w-]+)/g)].map(([, id]) => id ?? '');

/** Returns a function that makes one self-contained, minified SVG from a drawing and the parts that it uses. */
export function drawingBuilder(root: string): (name: string) => string {
  const parts = readParts(root);
  const fileOf = (name: string): string => join(root, 'drawings', `${name}.svg`);
  return (name) => {
    const file = fileOf(name);
    const body = bodyOf(file);
    let definitions = '';
    const wanted = new Set(references(body));
    for (const id of wanted) {
      if ((body + definitions).includes(` id="${id}"`)) continue;
      const part = parts.get(id) ?? pictogram(id) ?? drawingAsPart(id, fileOf(id));
      if (!part) throw new ContentError(file, `there is no part named "${id}"`);
      definitions += part;
      references(part).forEach((inner) => wanted.add(inner));
    }
    if (/href="[^#]|url\([^#]|<script/.test(definitions + body)) throw new ContentError(file, 'a drawing stands alone');

    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOX}" font-family="Roboto,Helvetica,Arial,sans-serif"><defs>${definitions}</defs>${body}</svg>`;
    return optimize(svg, {
      floatPrecision: 2,
      // A part inherits its paint from the <use> that shows it, which svgo does not take into account.
      plugins: [
        {
          name: 'preset-default',
          params: { overrides: { removeUnknownsAndDefaults: false, removeUselessStrokeAndFill: false } },
        },
      ],
    }).data;
  };
}
