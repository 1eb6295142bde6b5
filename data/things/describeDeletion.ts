import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { LIMITS } from '@data/records/limits';

import type { ChildDestination } from './deleteThings';
import { describeThings } from './describeThing';

interface DeletionPrompt {
  title: string;
  message: string;
  choices: { destination: ChildDestination; label: string }[];
}

/** Words the confirmation. It offers the parent only when a kept child has one to go to. */
export function describeDeletion(
  catalog: Catalog,
  things: ThingSummary[],
): DeletionPrompt {
  const deletedIds = new Set(things.map(({ id }) => id));
  const isKept = ({ id }: ThingSummary): boolean => !deletedIds.has(id);
  const keptChildren = things.flatMap(({ id }) =>
    [...catalog.getChildren(id)].filter(isKept),
  );
  const title = `Delete ${describeThings(things)}?`;
  const retention = `You can restore ${things.length === 1 ? 'it' : 'them'} from Recently deleted for ${LIMITS.retentionDays} days.`;
  const plainChoices: DeletionPrompt['choices'] = [
    { destination: 'topLevel', label: 'Delete' },
  ];
  if (keptChildren.length === 0) {
    return { title, message: retention, choices: plainChoices };
  }

  const contents =
    keptChildren.length === 1
      ? describeThings(keptChildren)
      : `the ${describeThings(keptChildren)} inside`;
  const newParents = new Set(
    keptChildren.map(({ id }) =>
      catalog.getAncestors(id).filter(isKept).at(-1),
    ),
  );
  const [firstParent] = newParents;
  if (newParents.size === 1 && !firstParent) {
    return {
      title,
      message: `${retention} Holdall moves ${contents} to the top level.`,
      choices: plainChoices,
    };
  }
  const parentLabel =
    firstParent && newParents.size === 1
      ? `to ${firstParent.name}`
      : 'up one level';
  return {
    title,
    message: `${retention} Where should ${contents} go?`,
    choices: [
      { destination: 'parent', label: `Delete and move ${parentLabel}` },
      { destination: 'topLevel', label: 'Delete and move to top level' },
    ],
  };
}

export const RETENTION_MESSAGE = `Deleted Things stay here for ${LIMITS.retentionDays} days, with their photos, files and maintenance.`;
