import type { DialogOptions, Dialogs } from '@app/services/Dialogs';

import { Emitter } from './Emitter';

interface OpenDialog {
  kind: 'alert' | 'actionSheet';
  options: DialogOptions<string>;
  close(actionId: string | null): void;
}

const MAX_ACTION_COUNT = 2;

/** Queues dialogs for DialogHost, which draws the first. */
export class FakeDialogs implements Dialogs {
  readonly changes = new Emitter();
  private queue: OpenDialog[] = [];

  getOpenDialog = (): OpenDialog | undefined => this.queue[0];

  showAlert<Id extends string>(options: DialogOptions<Id>): Promise<Id | null> {
    return this.showDialog('alert', options);
  }

  showActionSheet<Id extends string>(
    options: DialogOptions<Id>,
  ): Promise<Id | null> {
    return this.showDialog('actionSheet', options);
  }

  private showDialog<Id extends string>(
    kind: OpenDialog['kind'],
    options: DialogOptions<Id>,
  ): Promise<Id | null> {
    if ((options.actions?.length ?? 0) > MAX_ACTION_COUNT) {
      throw new Error(
        `Dialog "${options.title}" has more than ${MAX_ACTION_COUNT} actions`,
      );
    }
    return new Promise(resolve => {
      const dialog: OpenDialog = {
        kind,
        options,
        close: actionId => {
          this.queue = this.queue.filter(other => other !== dialog);
          this.changes.emit();
          resolve(actionId as Id | null);
        },
      };
      this.queue.push(dialog);
      this.changes.emit();
    });
  }
}
