import { deckOf } from '../app/models/card-state';
import { NEW_PROFILE, recordAnswers } from '../app/models/profile/profile';
import { anAnswer } from './builders';

export const aLearner = (settings = {}) => ({ ...NEW_PROFILE, settings: { ...NEW_PROFILE.settings, ...settings } });

export const planInput = (bank, profile, now) => ({
  bank,
  deck: deckOf(profile.cardStates, bank),
  profile,
  now: new Date(now),
});

/** Answers the questions in one sitting that begins at `from`. */
export function afterSitting(profile, questions, from, { isRight = (_question, _index) => true, seconds = 15 } = {}) {
  const start = new Date(from).getTime();
  return recordAnswers(
    profile,
    questions.map((question, index) => anAnswer(question.id, isRight(question, index), start + index * seconds * 1000)),
  );
}
