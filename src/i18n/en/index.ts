import { advice } from './advice';
import { general } from './general';
import { questionnaire } from './questionnaire';
import { results } from './results';

export const en = { ...general, ...questionnaire, ...results, ...advice };
