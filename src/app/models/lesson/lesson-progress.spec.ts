import { describe, expect, it } from 'vitest';
import { progressIn, withProgress } from './lesson-progress';
import { readBackup, restoredProfile, writeBackup } from '../profile/backup';
import { NEW_PROFILE, resetProgress } from '../profile/profile';
import { describeChanges, takeInChanges } from '../profile/waiting-changes';

const lights = { topicId: 'lights', place: 'B', read: ['A'] };
const speed = { topicId: 'speed', place: null, read: ['X'] };
const having = (...lessons) => ({ ...NEW_PROFILE, settings: { ...NEW_PROFILE.settings, readAloud: true, lessons } });

describe('progress in a lesson', () => {
  it('moves the place and never unticks a section', () => {
    const all = withProgress([lights, speed], { topicId: 'lights', place: null, read: ['C', 'A'] });
    expect(progressIn(all, 'lights')).toEqual({ topicId: 'lights', place: null, read: ['A', 'C'] });
    expect(progressIn(all, 'speed')).toBe(speed);
  });

  it('keeps the paragraph within the place, until the learner is at the start of a section', () => {
    const within = withProgress([lights], { ...lights, at: 'elfaro' });
    expect(within).toEqual([{ ...lights, at: 'elfaro' }]);
    expect(withProgress(within, { ...lights, at: undefined })).toStrictEqual([lights]);
  });

  it('is left as it is by a visit that adds nothing', () => {
    const all = [lights];
    expect(withProgress(all, { ...lights, read: [] })).toBe(all);
    expect(withProgress(all, { topicId: 'speed', place: null, read: [] })).toBe(all);
  });

  it('comes back from a backup, as does reading aloud', async () => {
    const { backup } = await readBackup(new Blob([writeBackup(having(lights), new Date())]));
    expect(restoredProfile(backup).settings).toMatchObject({ lessons: [lights], readAloud: true });
  });

  it('is cleared by a reset, which keeps reading aloud', () => {
    expect(resetProgress(having(lights)).settings).toMatchObject({ lessons: [], readAloud: true });
  });

  it('made while the saved data was unreadable joins what was saved', () => {
    const changes = describeChanges(NEW_PROFILE, having({ topicId: 'lights', place: 'D', read: ['C'] }));
    expect(takeInChanges(having(lights, speed), changes).settings.lessons).toEqual([
      speed,
      { topicId: 'lights', place: 'D', read: ['A', 'C'] },
    ]);
  });
});
