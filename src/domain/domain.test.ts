import fc from 'fast-check';

import scoringCases from '../testing/cases/scoring.json';
import typedCases from '../testing/cases/typed-numbers.json';
import { scoreAnswers, suggestMoves } from '.';
import { employmentTypes } from './answers';
import { dimensions } from './dimensions';
import { numberRules } from './fieldRules';
import { readTypedNumber } from './typedNumber';

fc.configureGlobal({ seed: 1, numRuns: 500 });
const amount = fc.nat(20000);
const amounts = {
  monthlyIncome: fc.integer({ min: 1, max: 20000 }),
  monthlyExpenses: amount,
  monthlyDebtPayments: amount,
  totalDebt: amount,
  liquidSavings: amount,
  otherAssets: amount,
};
const profiles = fc.record({
  ...amounts,
  utilizationPct: fc.option(fc.nat(100)),
  employmentType: fc.constantFrom(...employmentTypes),
  monthsInJob: fc.nat(100),
  hasCreditHistory: fc.boolean(),
  creditYears: fc.nat(20),
  latePayments12m: fc.nat(6),
});
const forAnyProfile = (check) => () => fc.assert(fc.property(profiles, check));

test.each(scoringCases)('scores: $name', ({ answers, expected }) => {
  expect(scoreAnswers(answers)).toMatchObject(expected);
});

test(
  'figures stay in range',
  forAnyProfile((answers) => {
    const result = scoreAnswers(answers);
    expect(result.score >= 300 && result.score <= 900).toBe(true);
    expect(dimensions.filter((name) => !(result[name] >= 0 && result[name] <= 100))).toEqual([]);
  }),
);

test(
  'a better answer never lowers the score',
  forAnyProfile((answers) => {
    const more = ['monthlyIncome', 'liquidSavings', 'otherAssets', 'monthsInJob', 'creditYears'];
    const less = [
      'monthlyExpenses',
      'monthlyDebtPayments',
      'totalDebt',
      'utilizationPct',
      'latePayments12m',
    ];
    for (const name of [...more, ...less]) {
      const better = more.includes(name) ? answers[name] + 7 : Math.floor(answers[name] / 2);
      expect(scoreAnswers({ ...answers, [name]: better }).score).toBeGreaterThanOrEqual(
        scoreAnswers(answers).score,
      );
    }
  }),
);

test(
  'scaling all amounts changes nothing',
  forAnyProfile((answers) => {
    const scaled = Object.keys(amounts).map((name) => [name, answers[name] * 37]);
    expect(scoreAnswers({ ...answers, ...Object.fromEntries(scaled) })).toEqual(
      scoreAnswers(answers),
    );
  }),
);

test(
  'each move is worth exactly its points',
  forAnyProfile((answers) => {
    for (const { changes, points } of suggestMoves(answers)) {
      expect(scoreAnswers({ ...answers, ...changes }).score).toBe(
        scoreAnswers(answers).score + points,
      );
    }
  }),
);

describe.each(['en', 'es'])('typed numbers in %s', (language) => {
  test.each(typedCases)('$kind "$text"', (row) => {
    const rule = Object.values(numberRules).find(
      ({ kind, aboveZero }) => kind === row.kind && !aboveZero,
    );
    const read = readTypedNumber(row.text, rule, language);
    expect(read.problem?.replace(/[A-Z]/g, (c) => ` ${c.toLowerCase()}`) ?? read.value).toBe(
      row[language],
    );
  });
});
