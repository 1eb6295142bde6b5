import type { EntryDraft } from '@data/maintenance/entryDraft';
import type { EntryFormValues } from '@data/maintenance/entryForm';
import type { AttachmentDraft } from '@data/records/attachment';
import type { ThingDraft } from '@data/things/thingDraft';
import type { ThingFormValues } from '@data/things/thingForm';

interface EditorState<Editor, Draft, Values> {
  /** Also the id of a new record, so that a repeated save creates one record. */
  id: string;
  editor: Editor;
  /** What the editor started from. */
  draft: Draft;
  values: Partial<Values>;
  attachments: AttachmentDraft[];
}

export type ThingAutosave = EditorState<'thing', ThingDraft, ThingFormValues>;
export type EntryAutosave = EditorState<'entry', EntryDraft, EntryFormValues>;

/** An editor's unsaved state, stored in case the system ends the app. It is never synced. */
export type Autosave = ThingAutosave | EntryAutosave;
