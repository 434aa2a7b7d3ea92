import { describe, expect, it } from 'vitest';
import { optionOrder } from './option-order';

const SEEDS = Array.from({ length: 600 }, (_, n) => (n * 2_654_435_761).toString(36));
const shown = (question, seed) => optionOrder(question, seed).map((index) => question.options[index]);
const ordersOf = (question) => new Set(SEEDS.map((seed) => shown(question, seed).join(' | ')));

describe('the order of the options', () => {
  const question = { id: 'q-1', options: ['Frenar.', 'Acelerar.', 'Esperar.'], imageAsset: null };

  it('puts an option in each place about as often, and holds still for one seed', () => {
    for (const place of [0, 1, 2]) {
      const times = SEEDS.filter((seed) => optionOrder(question, seed)[place] === 0).length;
      expect(Math.abs(times - SEEDS.length / 3)).toBeLessThan(40);
    }
    expect(optionOrder({ ...question }, 'exam')).toEqual(optionOrder(question, 'exam'));
  });

  it('differs between the questions of one exam', () => {
    const orders = Array.from({ length: 20 }, (_, n) => optionOrder({ ...question, id: `q-${n}` }, 'exam').join());
    expect(new Set(orders).size).toBe(6);
  });

  it.each([
    ['A 90 km/h. | A 100 km/h. | A 120 km/h.', null],
    ['0,1 kW/kg. | 0,11 kW/kg. | 0,2 kW/kg.', null],
    ['1 milímetro. | 1,6 milímetros. | 3 milímetros.', null],
    ['200 euros. | 500 euros. | 1.000 euros.', null],
    ['Un mes. | Dos meses. | Dieciséis meses.', null],
    ['La 1. | La 2. | La 3.', 'a.svg'],
    ['La 1. | La 2. | Cualquiera de las dos.', 'a.svg'],
    ['En la posición 1, junto a la mediana. | En la posición 2, en medio. | En la posición 3, por el arcén.', 'a.svg'],
  ])('is always %s', (ascending, imageAsset) => {
    const [low, middle, high] = ascending.split(' | ');
    expect([...ordersOf({ id: 'q-1', options: [high, low, middle], imageAsset })]).toEqual([ascending]);
  });

  it.each([
    ['Sí, sin pasar de 110 km/h. | Sí, si deja 1,5 metros. | No, a 90 km/h.', null],
    ['quince días. | un mes. | dos años.', null],
    ['Un resalte. | Un badén. | Un escalón.', 'a.svg'],
    ['Con el panel 20. | Con el límite 30. | Con la señal 40.', 'a.svg'],
  ])('shuffles %s', (options, imageAsset) => {
    expect(ordersOf({ id: 'q-1', options: options.split(' | '), imageAsset }).size).toBe(6);
  });
});
