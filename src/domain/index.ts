export type { Answers } from './answers';
export { suggestMoves, type Move } from './moves';
export { scoreAnswers, type Result } from './scoring';
