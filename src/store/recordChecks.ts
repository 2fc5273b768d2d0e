import { answerNames, employmentTypes, steps } from '../domain/answers';
import type { Assessment, Draft } from '../domain/assessment';
import { bands, maxScore, minScore } from '../domain/bands';
import { isValidAnswer, numberRules, type NumberRule } from '../domain/fieldRules';

// Every assessment is checked before the first screen, so those checks are spelt out: a loop over
// names, or a call to another module for each field, would slow a launch with a long history.

type Unchecked = Record<string, unknown>;

export function isObject(value: unknown): value is Unchecked {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isOneOf<Option>(options: readonly Option[], value: unknown): value is Option {
  return options.includes(value as Option);
}

// The format's own rule, not the form's: a stricter form must not turn saved records into damage.
const symbolShape =
  /^(?!\s*$|[-−.,]|[^]*[-−,]$)[^\d\0-\x1f\u200b-\u200f\u202a-\u202e\u2066-\u2069]{1,5}$/u;

export function isSymbol(value: unknown): value is string {
  return typeof value === 'string' && symbolShape.test(value);
}

function isWithin(value: unknown, low: number, high: number): boolean {
  return typeof value === 'number' && value >= low && value <= high;
}

function isWholeWithin(value: unknown, low: number, high: number): boolean {
  return typeof value === 'number' && value >= low && value <= high && value % 1 === 0;
}

const yearFirst = /^\d{4}-/;

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && yearFirst.test(value) && !Number.isNaN(Date.parse(value));
}

function hasSoundBase(record: Unchecked): boolean {
  return (
    typeof record.id === 'string' &&
    record.id !== '' &&
    isTimestamp(record.createdAt) &&
    isOneOf(steps, record.currentStep) &&
    isSymbol(record.currencySymbol)
  );
}

const isText = (value: unknown) => typeof value === 'string';

function obeys(value: unknown, rule: NumberRule): boolean {
  if (typeof value !== 'number') return value === null && rule.optional === true;
  const scale = rule.whole ? 1 : 100;
  return (
    (rule.aboveZero ? value > 0 : value >= 0) &&
    value <= rule.max &&
    Math.round(value * scale) / scale === value
  );
}

function areAnswers(answers: unknown): boolean {
  const rules = numberRules;
  return (
    isObject(answers) &&
    obeys(answers.monthlyIncome, rules.monthlyIncome) &&
    obeys(answers.monthlyExpenses, rules.monthlyExpenses) &&
    obeys(answers.monthlyDebtPayments, rules.monthlyDebtPayments) &&
    obeys(answers.totalDebt, rules.totalDebt) &&
    obeys(answers.utilizationPct, rules.utilizationPct) &&
    obeys(answers.monthsInJob, rules.monthsInJob) &&
    obeys(answers.creditYears, rules.creditYears) &&
    obeys(answers.latePayments12m, rules.latePayments12m) &&
    obeys(answers.liquidSavings, rules.liquidSavings) &&
    obeys(answers.otherAssets, rules.otherAssets) &&
    isOneOf(employmentTypes, answers.employmentType) &&
    typeof answers.hasCreditHistory === 'boolean'
  );
}

/** Shape and range only: another formula's result need not agree with today's. */
function isResult(result: unknown): boolean {
  return (
    isObject(result) &&
    isWholeWithin(result.incomeCapacity, 0, 100) &&
    isWholeWithin(result.debtRisk, 0, 100) &&
    isWholeWithin(result.jobStability, 0, 100) &&
    isWholeWithin(result.creditHistory, 0, 100) &&
    isWholeWithin(result.assetCoverage, 0, 100) &&
    isWithin(result.weighted, 0, 100) &&
    isWholeWithin(result.score, minScore, maxScore) &&
    isOneOf(bands, result.band) &&
    Array.isArray(result.recommendationIds) &&
    result.recommendationIds.every(isText) &&
    Number.isInteger(result.formulaVersion)
  );
}

export function isAssessment(record: unknown): record is Assessment {
  return (
    isObject(record) &&
    hasSoundBase(record) &&
    record.status === 'completed' &&
    isTimestamp(record.completedAt) &&
    areAnswers(record.answers) &&
    isResult(record.result)
  );
}

export function isDraft(record: unknown): record is Draft {
  if (!isObject(record)) return false;
  const { answers } = record;
  return (
    hasSoundBase(record) &&
    record.status === 'draft' &&
    record.completedAt === null &&
    isObject(answers) &&
    answerNames.every((name) => answers[name] === undefined || isValidAnswer(name, answers[name]))
  );
}
