import { sortedBy } from './ordering';

/** Each unit's words, for one and for any other amount. Compound units come before their parts. */
const UNITS: Readonly<Record<string, readonly [one: string, many: string]>> = {
  'km/h': ['kilómetro por hora', 'kilómetros por hora'],
  'kW/kg': ['kilovatio por kilo', 'kilovatios por kilo'],
  'mg/l': ['miligramo por litro', 'miligramos por litro'],
  'g/l': ['gramo por litro', 'gramos por litro'],
  'm/s': ['metro por segundo', 'metros por segundo'],
  'cm³': ['centímetro cúbico', 'centímetros cúbicos'],
  '°C': ['grado', 'grados'],
  '°': ['grado', 'grados'],
  km: ['kilómetro', 'kilómetros'],
  cm: ['centímetro', 'centímetros'],
  mm: ['milímetro', 'milímetros'],
  kW: ['kilovatio', 'kilovatios'],
  CV: ['caballo', 'caballos'],
  kg: ['kilo', 'kilos'],
  min: ['minuto', 'minutos'],
  m: ['metro', 'metros'],
  g: ['gramo', 'gramos'],
  t: ['tonelada', 'toneladas'],
  h: ['hora', 'horas'],
  s: ['segundo', 'segundos'],
  V: ['voltio', 'voltios'],
  '%': ['por ciento', 'por ciento'],
  '€': ['euro', 'euros'],
};
const UNIT = new RegExp(`(?:(\\d+(?:,\\d+)?)\\s?|\\b)(${Object.keys(UNITS).join('|')})(?![\\p{L}\\d-])`, 'gu');

/** Initials are spelt, not expanded: a question may be asking what they stand for. */
const ABBREVIATIONS: Readonly<Record<string, string>> = {
  ABS: 'a be ese',
  AM: 'a eme',
  AP: 'a pe',
  CBS: 'ce be ese',
  DGT: 'de ge te',
  ESC: 'e ese ce',
  ESP: 'e ese pe',
  GPS: 'ge pe ese',
  ITV: 'i te uve',
  LSD: 'ele ese de',
  MAX: 'máximo',
  MIN: 'mínimo',
  MMA: 'eme eme a',
  RCP: 'erre ce pe',
  VMP: 'uve eme pe',
  ZBE: 'zeta be e',
  miDGT: 'mi de ge te',
  'art.': 'artículo',
};

function unitInWords(written: string, amount: string | undefined, unit: string): string {
  const [one, many] = UNITS[unit] ?? [unit, unit];
  if (amount) return `${amount} ${amount === '1' ? one : many}`;
  return unit.length > 1 ? many : written;
}

/** `text` as it should be said. Engines differ on symbols, so none is left to them. */
export const spoken = (text: string): string =>
  text
    .replace(/(\d)\.(?=\d{3}\b)/g, '$1')
    .replace(UNIT, unitInWords)
    // Other words in capitals, such as STOP and VAO, are said as words only if they are in lower case.
    .replace(/\b(?:mi)?[A-Z]{2,}(?![\p{L}\d])|\bart\./gu, (word) => ABBREVIATIONS[word] ?? word.toLowerCase())
    .replace(/(\d)-(?=\d)/g, '$1 a ')
    .replace(/(\p{L})-(?=\d)/gu, '$1 ')
    .replace(/\s?\+\s?/g, ' más ')
    .replace(/\s?×\s?/g, ' por ')
    .replace(/\s+/g, ' ')
    .trim();

export interface Voice {
  readonly lang: string;
  readonly voiceURI: string;
  /** What the system says: that it needs no network. On Android it may still not be downloaded. */
  readonly localService: boolean;
}

/** The Spanish voices that are said to need no network: those from Spain first, and Apple's robotic ones last. */
export function usableVoices(voices: readonly Voice[]): Voice[] {
  const usable = voices.filter(({ lang, localService }) => localService && /^es([-_]|$)/.test(lang));
  const rank = ({ lang, voiceURI }: Voice): number =>
    Number(!/^es[-_]ES/.test(lang)) + 2 * Number(voiceURI.includes('eloquence'));
  return sortedBy(usable, rank);
}
