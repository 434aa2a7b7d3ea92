/** The norms that a question may cite, by the abbreviation used in `Question.sources`. */
const NORMS: Readonly<Record<string, string>> = {
  RGC: 'Reglamento General de Circulación',
  LSV: 'Ley sobre Tráfico, Circulación de Vehículos a Motor y Seguridad Vial',
  RGCond: 'Reglamento General de Conductores',
  RGVeh: 'Reglamento General de Vehículos',
  ITV: 'Real Decreto 920/2017, de inspección técnica de vehículos',
  Seguro: 'Ley sobre responsabilidad civil y seguro en la circulación de vehículos a motor',
  RSeguro: 'Reglamento del seguro obligatorio de responsabilidad civil en la circulación de vehículos a motor',
  CP: 'Código Penal',
  V16: 'Real Decreto 159/2021, de servicios de auxilio en las vías públicas',
  Señal: 'Catálogo oficial de señales de circulación',
};

/** `RGC art. 118.1.b`, `RGVeh art. 22 bis`, `LSV anexo II.15`, a road marking as `RGC anexo I.M-4.3`, or `Señal R-104`. */
export const SOURCE_PATTERN =
  /^(?!RGC anexo I\.5\.[3-9])(?:(?:RGC|LSV|RGCond|RGVeh|ITV|Seguro|RSeguro|CP|V16) (?:art\. \d+(?: bis| ter)?|anexo [IVX]+)(?:\.[\wº-]+)*|Señal [PRS]-\w+)$/;

export interface Citation {
  readonly norm: string;
  readonly provisions: readonly string[];
}

/** The BOE gives road markings no number within the annex, only their code in its catalogue. */
const spelt = (provision: string): string => provision.replace('anexo I.M-', 'anexo I, catálogo de marcas viales, M-');

/** Groups a question's sources by norm, with each norm's name in full. */
export function citations(sources: readonly string[]): Citation[] {
  const byNorm = new Map<string, string[]>();
  for (const source of sources) {
    const [abbreviation = '', ...rest] = source.split(' ');
    const provision = abbreviation === 'Señal' ? `señal ${rest.join(' ')}` : spelt(rest.join(' '));
    const norm = NORMS[abbreviation] ?? abbreviation;
    byNorm.set(norm, [...(byNorm.get(norm) ?? []), provision]);
  }
  return [...byNorm].map(([norm, provisions]) => ({ norm, provisions }));
}

/** Whether `source` is `provision` or a part of it: `RGC art. 11` covers `RGC art. 11.2`, not `RGC art. 118`. */
export function fallsUnder(source: string, provision: string): boolean {
  return source === provision || source.startsWith(`${provision}.`) || source.startsWith(`${provision} `);
}
