import { accountsProblems } from '../accounts/problems';
import { commonProblems } from '../common/problems';
import { connectProblems } from '../connect/problems';
import { documentsProblems } from '../documents/problems';
import { filesProblems } from '../files/problems';
import { recordsProblems } from '../records/problems';
import { scheduleProblems } from '../schedule/problems';
import { uploadsProblems } from '../uploads/problems';

export const problemCatalogue = {
  ...commonProblems,
  ...accountsProblems,
  ...connectProblems,
  ...filesProblems,
  ...uploadsProblems,
  ...documentsProblems,
  ...recordsProblems,
  ...scheduleProblems,
};

export type ProblemCode = keyof typeof problemCatalogue;

export const isProblemCode = (text: string): text is ProblemCode =>
  Object.hasOwn(problemCatalogue, text);
