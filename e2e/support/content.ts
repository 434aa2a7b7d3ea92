import { readFileSync } from 'node:fs';
import { indexBank } from '../../src/app/models/bank';

/** The built app under test. */
export const WWW = process.env.WWW ?? 'www';

const built = (name) => JSON.parse(readFileSync(`${WWW}/assets/content/${name}.json`, 'utf8'));

export const bank = indexBank(built('questions'));
export const topics = built('topics');
