import { optionalText } from '@shared-recipe-shopping/core';
import { z } from 'zod';
import { durationProblem, MAX_LABEL_LENGTH } from './timer';

const wholeNumber = (subject: string) =>
  z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d*$/, `${subject} must be a whole number, such as 5`)
    .transform(Number);

/** The New timer form. An empty field counts as 0, and 90 minutes is an hour and a half. */
export const timerFormSchema = z
  .object({
    label: optionalText('The label', MAX_LABEL_LENGTH),
    hours: wholeNumber('Hours'),
    minutes: wholeNumber('Minutes'),
    seconds: wholeNumber('Seconds'),
  })
  .transform(({ label, hours, minutes, seconds }, context) => {
    const durationSec = (hours * 60 + minutes) * 60 + seconds;
    const problem = durationProblem(durationSec);
    if (problem) context.addIssue(problem);
    return { label, durationSec, recipeId: null };
  });
