import { z } from 'zod';

import { thingShape } from '@data/records/thing';

export const MAX_NAME_COUNT = 500;

/** The marker of a bulleted or numbered list. */
const LIST_MARKER = /^(?:[-*•]|\d{1,3}[.)])\s+/;

/** Returns the name on each line that is not blank. */
export function parseNameList(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map(line => line.trim().replace(LIST_MARKER, ''))
    .filter(name => name !== '');
}

function findNameListProblem(names: string[]): string | null {
  if (names.length === 0) {
    return 'Enter at least one name';
  }
  if (names.length > MAX_NAME_COUNT) {
    return `Add at most ${MAX_NAME_COUNT} names at a time`;
  }
  for (const name of names) {
    const issue = thingShape.name.safeParse(name).error?.issues[0];
    if (issue) {
      return `“${[...name].slice(0, 20).join('')}…”: ${issue.message}`;
    }
  }
  return null;
}

export const nameListSchema = z
  .string()
  .transform(parseNameList)
  .superRefine((names, context) => {
    const message = findNameListProblem(names);
    if (message) {
      context.addIssue({ code: 'custom', message });
    }
  });
