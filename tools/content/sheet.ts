// Renders the drawings whose names start with any of the given words: npm run content:sheet -- OUTPUT_PREFIX [NAME...]
import { drawingBuilder, drawingNames } from './drawings';
import { writeSheets } from './render';

const [prefix = 'sheet', ...starts] = process.argv.slice(2);
const draw = drawingBuilder('content');
const names = drawingNames('content').filter(
  (name) => !starts.length || starts.some((start) => name.startsWith(start)),
);
await writeSheets(
  names.map((name) => {
    const svg = draw(name);
    return { label: `${name} (${(svg.length / 1000).toFixed(1)} kB)`, svg };
  }),
  prefix,
);
