import { v4 as createUuid } from 'uuid';

import type { Catalog } from '@data/catalog/Catalog';
import {
  createThingFields,
  type Thing,
  type ThingFields,
} from '@data/records/thing';
import type { TreeNode } from '@data/things/tree';

import type { PathSegment } from './ImportRow';

/** A Thing as the import leaves it. */
export type Draft = ThingFields & {
  id: string;
  stored: Thing | undefined;
  /** Null for a space or container that only a path names. */
  rowNumber: number | null;
};

export function getLocationKind(
  parentId: string | null,
): 'space' | 'container' {
  return parentId === null ? 'space' : 'container';
}

/** "GARAGE." and "Garage" are one location. */
function toKey(parentId: string | null, name: string): string {
  return `${parentId}/${name.normalize('NFKC').toLowerCase().replace(/\.$/, '')}`;
}

/** The drafts of an import, indexed by parent and name together with the stored Things. */
export class DraftTree {
  readonly drafts = new Map<string, Draft>();
  private readonly storedByKey = new Map<string, TreeNode>();
  private readonly draftsByKey = new Map<string, Draft>();
  private readonly idsByPath = new Map<PathSegment[], string | null>();

  constructor(
    catalog: Catalog,
    private readonly currency: string,
  ) {
    for (const thing of catalog.getAllThings('created')) {
      const key = toKey(thing.parentId, thing.name);
      if (thing.kind !== 'item' || !this.storedByKey.has(key)) {
        this.storedByKey.set(key, thing);
      }
    }
  }

  /** A space or container is preferred to an item of the same name. */
  findStoredThing(parentId: string | null, name: string): TreeNode | undefined {
    return this.storedByKey.size > 0
      ? this.storedByKey.get(toKey(parentId, name))
      : undefined;
  }

  /** `isPathTarget` lets a later path lead through the draft. */
  addDraft(draft: Draft, isPathTarget: boolean): void {
    this.drafts.set(draft.id, draft);
    if (isPathTarget) {
      const key = toKey(draft.parentId, draft.name);
      if ((this.draftsByKey.get(key)?.kind ?? 'item') === 'item') {
        this.draftsByKey.set(key, draft);
      }
    }
  }

  /** Returns the id of the path's last Thing, and drafts those that do not exist. */
  resolvePath(path: PathSegment[]): string | null {
    const id =
      this.idsByPath.get(path) ??
      path.reduce<string | null>(
        (parentId, segment) => this.resolveSegment(parentId, segment),
        null,
      );
    this.idsByPath.set(path, id);
    return id;
  }

  private resolveSegment(
    parentId: string | null,
    { name, kind: segmentKind }: PathSegment,
  ): string {
    const key = toKey(parentId, name);
    const stored = this.storedByKey.get(key);
    if (stored && stored.kind !== 'item') {
      return stored.id;
    }
    const kind =
      segmentKind === 'location' ? getLocationKind(parentId) : segmentKind;
    const existing = this.draftsByKey.get(key);
    if (existing) {
      existing.kind = existing.kind === 'item' ? kind : existing.kind;
      return existing.id;
    }
    const fields = createThingFields({
      name,
      kind,
      parentId,
      currency: this.currency,
    });
    const draft = {
      ...fields,
      id: createUuid(),
      stored: undefined,
      rowNumber: null,
    };
    this.addDraft(draft, true);
    return draft.id;
  }
}
