import { optionOrder } from '../../models/bank/option-order';
import type { OptionIndex, Question } from '../../models/bank/question';
import { optionLetter } from './words';

/** A question as it is read aloud, with its options in the order that `seed` shows them. */
export const questionSpeech = (question: Question, seed: string): string[] => [
  question.text,
  ...optionOrder(question, seed).map((index, place) => `Opción ${optionLetter(place)}: ${question.options[index]}`),
];

/** How it went, the right answer if it was not given, and why. */
export const answerSpeech = (
  { options, correctIndex, explanation }: Question,
  chosen: OptionIndex | null,
): string[] => [
  chosen === correctIndex ? 'Correcto.' : `La respuesta correcta es: ${options[correctIndex]}`,
  explanation,
];

export const reviewSpeech = (question: Question, seed: string, chosen: OptionIndex | null): string[] => [
  ...questionSpeech(question, seed),
  ...answerSpeech(question, chosen),
];
