import type { Autosave } from './Autosave';

export function describeAutosave(autosave: Autosave): string {
  const [name, isStored, noun] =
    autosave.editor === 'thing'
      ? [autosave.values.name, Boolean(autosave.draft.stored), 'Thing']
      : [autosave.values.title, Boolean(autosave.draft.entryId), 'entry'];
  const subject = name?.trim() ? `“${name.trim()}”` : `Your ${noun}`;
  return isStored
    ? `${subject} has unsaved changes`
    : `${subject} isn’t saved yet`;
}
