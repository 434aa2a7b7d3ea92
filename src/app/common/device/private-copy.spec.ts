import { describe, expect, it } from 'vitest';
import { aBank, anAnswer } from '../../../testing/builders';
import { aStudiedProfile, storedValuesOf } from '../../../testing/history';
import { Device } from '../../../testing/memory-storage';
import { failingWrites, openTab, recordsOf, recordsOn } from '../../../testing/tab';
import { restoredProfile } from '../../models/profile/backup';
import { resetProgress } from '../../models/profile/profile';

const NOW = '2027-01-05T10:00';
const PHONE = { isPhone: true };
const studied = (answers, seed = 1) => aStudiedProfile(aBank(20, 10), { answers, now: NOW, seed });
const profile = studied(599);
const pageFiles = (device) => [...device.files.keys()].filter((name) => name.includes('answers.'));

async function aPhoneWithACopy() {
  const device = new Device(storedValuesOf(profile));
  const tab = await openTab(device, PHONE);
  await tab.autosave.updateCopy();
  tab.faults.follow();
  return { device, tab };
}

describe("the phone's private copy", () => {
  it('puts everything back in the database after an eviction', async () => {
    const { device } = await aPhoneWithACopy();
    device.evict();
    expect((await openTab(device, PHONE)).problem).toBeNull();
    device.files.clear();
    expect(await recordsOn(device)).toEqual(recordsOf(profile));
  });

  it('does not take the place of a database that is ahead of it', async () => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.record(anAnswer('q0', true, NOW));
    expect((await recordsOn(device, PHONE)).answers).toHaveLength(600);
  });

  it('writes each page once, and nothing when nothing changed', async () => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.autosave.updateCopy();
    expect(tab.faults.writes).toEqual([]);

    const [firstPage] = pageFiles(device);
    await tab.record(anAnswer('q0', true, NOW));
    await tab.autosave.updateCopy();
    expect(tab.faults.writes.map(({ key }) => key)).not.toContain(firstPage);
    expect([pageFiles(device).length, device.files.size]).toEqual([2, 3]);
  });

  it.each(['answers.', 'head-'])('survives a kill that tears a "%s" file, and then catches up', async (name) => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.record(anAnswer('q0', true, NOW));
    tab.faults.follow((call) => (call.name === 'write' && call.key.includes(name) ? 'die' : undefined));
    await tab.autosave.updateCopy();
    expect(tab.faults.isDead).toBe(true);
    expect(await recordsOn(new Device({}, Object.fromEntries(device.files)), PHONE)).toEqual(recordsOf(profile));

    await (await openTab(device, PHONE)).autosave.updateCopy();
    device.evict();
    expect((await recordsOn(device, PHONE)).answers).toHaveLength(600);
  });

  it('is not written over while it cannot be read, and joins the new answers when it can', async () => {
    const { device } = await aPhoneWithACopy();
    device.evict();
    const tab = await openTab(device, { ...PHONE, plan: ({ name }) => (name === 'read' ? 'reject' : undefined) });
    await tab.record(anAnswer('q0', true, NOW));
    await tab.autosave.updateCopy();
    expect([tab.problem, tab.faults.writes]).toEqual(['unreadable', []]);

    tab.faults.follow();
    await tab.autosave.sync();
    expect((await recordsOn(device)).answers).toHaveLength(600);
  });

  it('still restores after a restore that could not be saved', async () => {
    const { device } = await aPhoneWithACopy();
    device.evict();
    const tab = await openTab(device, { ...PHONE, plan: failingWrites });
    expect([tab.problem, tab.profile.totals.answerCount]).toEqual(['unsaved', 599]);
    expect(await recordsOn(device, PHONE)).toEqual(recordsOf(profile));
  });

  it.each([
    ['cut', (files, name) => files.set(name, '[{"id":')],
    ['gone', (files, name) => files.delete(name)],
  ])('with a page %s counts as damaged, so that a backup can replace it', async (_, damage) => {
    const { device } = await aPhoneWithACopy();
    device.evict();
    damage(device.files, pageFiles(device)[0]);
    const tab = await openTab(device, PHONE);
    expect([tab.problem, tab.faults.writes]).toEqual(['damaged', []]);
    expect(await tab.autosave.replace(() => restoredProfile(profile))).toBe(true);
    device.evict();
    expect(await recordsOn(device, PHONE)).toEqual(recordsOf(profile));
  });

  it('holds no progress after a reset', async () => {
    const { device, tab } = await aPhoneWithACopy();
    await tab.autosave.replace(resetProgress);
    expect([...device.files.values()].join()).not.toContain('questionId');
    device.evict();
    expect(await recordsOn(device, PHONE)).toEqual(recordsOf(resetProgress(profile)));
  });

  it("holds the imported log's pages after an import, not the old ones of the same number", async () => {
    const { device, tab } = await aPhoneWithACopy();
    const imported = recordsOf(studied(599, 2));
    await tab.autosave.replace(() => restoredProfile(imported));
    device.evict();
    expect(await recordsOn(device, PHONE)).toEqual(imported);
  });
});
