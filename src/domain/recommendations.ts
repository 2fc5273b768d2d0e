import { strengthOf, type Dimension, type DimensionScores } from './dimensions';

/** Ids are stored with results, so they are never renamed. */
export type RecommendationId = `${Dimension}-${'high' | 'low'}` | 'maintain';

const tieOrder: Dimension[] = [
  'creditHistory',
  'debtRisk',
  'incomeCapacity',
  'jobStability',
  'assetCoverage',
];

export function selectRecommendations(scores: DimensionScores): RecommendationId[] {
  const ids = tieOrder
    .filter((dimension) => strengthOf(scores[dimension]) !== 'strong')
    .sort((a, b) => scores[a] - scores[b])
    .map((dimension): RecommendationId => {
      const severity = strengthOf(scores[dimension]) === 'weak' ? 'high' : 'low';
      return `${dimension}-${severity}`;
    });
  return ids.length > 0 ? ids : ['maintain'];
}
