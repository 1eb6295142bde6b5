import { type DragEvent, type HTMLAttributes, useState } from 'react';

const THINGS_TYPE = 'application/x-holdall-things';

export function startThingDrag(
  { dataTransfer }: DragEvent,
  thingIds: string[],
): void {
  dataTransfer.setData(THINGS_TYPE, thingIds.join(','));
  dataTransfer.effectAllowed = 'move';
}

/** Returns the props of an element that accepts dragged Things. It has `data-drop-target` under a drag. */
export function useThingDrop(
  onDrop: (thingIds: string[]) => void,
): HTMLAttributes<HTMLElement> & { 'data-drop-target': true | undefined } {
  const [isDropTarget, setIsDropTarget] = useState(false);
  return {
    'data-drop-target': isDropTarget || undefined,
    onDragOver(event) {
      if (event.dataTransfer.types.includes(THINGS_TYPE)) {
        event.preventDefault();
        setIsDropTarget(true);
      }
    },
    onDragLeave: () => setIsDropTarget(false),
    onDrop(event) {
      if (event.dataTransfer.types.includes(THINGS_TYPE)) {
        event.preventDefault();
        setIsDropTarget(false);
        onDrop(event.dataTransfer.getData(THINGS_TYPE).split(','));
      }
    },
  };
}
