import type { Answers, Step } from './answers';
import { usesCurrentFormula, type Result } from './scoring';

interface AssessmentBase {
  id: string;
  createdAt: string;
  currentStep: Step;
  currencySymbol: string;
}

export interface Draft extends AssessmentBase {
  status: 'draft';
  completedAt: null;
  answers: Partial<Answers>;
}

export interface Assessment extends AssessmentBase {
  status: 'completed';
  completedAt: string;
  answers: Answers;
  result: Result;
}

/** The assessment completed just before this one, if today's formula scored both. */
export function findComparable(assessments: Assessment[], id: string): Assessment | undefined {
  const index = assessments.findLastIndex((assessment) => assessment.id === id);
  const pair = [assessments[index - 1], assessments[index]];
  return pair.every((one) => one && usesCurrentFormula(one.result)) ? pair[0] : undefined;
}
