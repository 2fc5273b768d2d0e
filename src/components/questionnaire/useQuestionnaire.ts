import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { answersByStep, steps, type Step } from '../../domain/answers';
import type { Draft } from '../../domain/assessment';
import { areComplete } from '../../domain/fieldRules';
import { useWording } from '../../i18n/wording';
import { useActions } from '../../store/storeContext';
import { findProblem, readAnswers, readSymbol, type FieldName } from '../form/formValues';
import { useAnswersForm } from '../form/useAnswersForm';
import { afterPaint } from '../platform/afterPaint';
import { useOnBackground } from '../platform/useOnBackground';
import { useSystemBack } from '../platform/useSystemBack';

export function fieldsOf(step: Step): FieldName[] {
  return step === 1 ? [...answersByStep[1], 'currencySymbol'] : answersByStep[step];
}

/** The wizard's rules: when a step may be left, and when the draft is saved. */
export function useQuestionnaire(draft: Draft, onFinished: () => void) {
  const navigation = useNavigation();
  const { language } = useWording();
  const { saveDraft, completeDraft } = useActions();
  const form = useAnswersForm(draft);
  const [step, setStep] = useState(draft.currentStep);

  const current = () => ({
    answers: readAnswers(form.getValues(), language),
    currencySymbol: readSymbol(form.getValues('currencySymbol')) ?? draft.currencySymbol,
  });
  const save = () => saveDraft({ id: draft.id, currentStep: step, ...current() });

  function goTo(target: Step) {
    Keyboard.dismiss();
    setStep(target);
  }

  function leave() {
    save();
    navigation.goBack();
  }

  function back() {
    const previous = steps[steps.indexOf(step) - 1];
    if (previous) goTo(previous);
    else leave();
  }

  function next() {
    const unfinished = (candidate: Step) =>
      fieldsOf(candidate).some((name) => findProblem(name, form.getValues(), language));
    if (unfinished(step)) return void form.trigger(fieldsOf(step), { shouldFocus: true });

    // From the last step, an earlier one that has lost an answer comes first.
    const following = steps[steps.indexOf(step) + 1] ?? steps.find(unfinished);
    if (following) {
      if (following < step) void form.trigger(fieldsOf(following));
      return goTo(following);
    }
    const { answers, currencySymbol } = current();
    if (!areComplete(answers)) return;
    Keyboard.dismiss();
    completeDraft(draft.id, answers, currencySymbol);
    onFinished();
  }

  const saveNow = useEffectEvent(save);
  // After the paint, because a long history makes the write slow.
  useEffect(() => afterPaint(() => saveNow()), [step]);
  useEffect(() => navigation.addListener('blur', () => saveNow()), [navigation]);
  useOnBackground(save);
  useSystemBack(back);

  return { form, step, next, back, leave };
}
