import { describe, expect, it } from 'vitest';
import { usableVoices, spoken } from './speech';

describe('spoken text', () => {
  it.each([
    ['A 50 km/h, o a 1 km/h.', 'A 50 kilómetros por hora, o a 1 kilómetro por hora.'],
    ['Las cifras van en km/h', 'Las cifras van en kilómetros por hora'],
    ['0,25 mg/l o 0,5 g/l', '0,25 miligramos por litro o 0,5 gramos por litro'],
    ['125 cm³, 11 kW y 0,1 kW/kg', '125 centímetros cúbicos, 11 kilovatios y 0,1 kilovatios por kilo'],
    ['1 m, 1,5 m y 1,6 mm', '1 metro, 1,5 metros y 1,6 milímetros'],
    ['3.500 kg y 200 €', '3500 kilos y 200 euros'],
    ['70-90 % a 4 °C', '70 a 90 por ciento a 4 grados'],
    ['La ITV, el ABS y el carril VAO', 'La i te uve, el a be ese y el carril vao'],
    ['La R-104, la V-16 y la 2+1', 'La R 104, la V 16 y la 2 más 1'],
    ['Las 2 V-16 del art. 130', 'Las 2 V 16 del artículo 130'],
  ])('says "%s" in words', (written, said) => {
    expect(spoken(written)).toBe(said);
  });

  it.each(['Hay 2 motos más a 3 metros.', 'El A2 y 2 máquinas más.', 'Pasan 3 tú y 4 sí.', 'Dos vías más, ¿cuántas?'])(
    'leaves "%s" alone',
    (text) => {
      expect(spoken(text)).toBe(text);
    },
  );
});

describe('the voice', () => {
  const voice = (lang, localService = true, voiceURI = lang) => ({ lang, localService, voiceURI });

  it('is from Spain if there is one, and otherwise any in Spanish', () => {
    const spain = voice('es_ES');
    expect(usableVoices([voice('es-MX'), voice('es-ES', true, 'com.apple.eloquence.es-ES.Eddy'), spain])[0]).toBe(
      spain,
    );
    expect(usableVoices([voice('en-GB'), voice('es-ES', false), voice('es-MX')])[0].lang).toBe('es-MX');
  });

  it('is never one that needs the network, or in another language', () => {
    expect(usableVoices([voice('es-ES', false), voice('est'), voice('ca-ES')])).toEqual([]);
  });
});
