import type { ThingIconName } from '@data/design/thingIcons';
import type { ThingColor, ThingKind } from '@data/records/thing';

export type EditorRoutes = {
  ThingEditor:
    | {
        thingId?: string;
        duplicateOfId?: string;
        parentId?: string | null;
        kind?: ThingKind;
      }
    | undefined;
  /** Creates a space or container from within a parent picker. */
  NewParent: { kind: ThingKind; name: string; parentId: string | null };
  /** Chooses a parent for a draft, whose `kind` may differ from the stored one. */
  ParentPicker: { thingId: string; kind: ThingKind; parentId: string | null };
  /** Moves stored Things, and offers Undo. */
  MoveThings: { thingIds: string[] };
  IconPicker: { icon: ThingIconName; color: ThingColor };
};

export type EditorResults = {
  NewParent: { thingId: string };
  ParentPicker: { parentId: string | null };
  MoveThings: 'moved';
  IconPicker: ThingIconName;
};
