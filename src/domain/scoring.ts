import type { Answers } from './answers';
import { bandOf, maxScore, minScore, type Band } from './bands';
import { dimensions, mapDimensions, type DimensionScores } from './dimensions';
import { applyFormula, formulaVersion, weights } from './formula';
import { Fraction } from './fraction';
import { selectRecommendations } from './recommendations';

export interface Result extends DimensionScores {
  weighted: number;
  score: number;
  band: Band;
  recommendationIds: string[];
  formulaVersion: number;
}

export const pointsPerWeightedUnit = (maxScore - minScore) / 100;

export function scoreAnswers(answers: Answers): Result {
  const { exact } = applyFormula(answers);
  const weighted = dimensions.reduce(
    (total, dimension) => total.plus(exact[dimension].times(weights[dimension])),
    Fraction.of(0),
  );
  const score = weighted.times(pointsPerWeightedUnit).plus(minScore).round();
  const rounded = mapDimensions((dimension) => exact[dimension].round());
  return {
    ...rounded,
    weighted: weighted.round(10),
    score,
    band: bandOf(score),
    recommendationIds: selectRecommendations(rounded),
    formulaVersion,
  };
}

/** Only such a result may be explained, compared or previewed. Any other is shown as stored. */
export function usesCurrentFormula(result: Result): boolean {
  return result.formulaVersion === formulaVersion;
}
