export type EditorRoutes = {
  ThingEditor:
    | {
        thingId?: string;
        duplicateOfId?: string;
        parentId?: string | null;
        kind?: 'item' | 'container' | 'space';
      }
    | undefined;
  ParentPicker: {
    thingIds: string[];
    kind: 'item' | 'container' | 'space';
    parentId: string | null;
  };
  IconPicker: { icon: string | null };
};

export type EditorResults = {
  ParentPicker: { parentId: string | null };
  IconPicker: string;
};
