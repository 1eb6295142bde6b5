export interface DialogAction<Id extends string> {
  id: Id;
  label: string;
  isDestructive?: boolean;
}

export interface DialogOptions<Id extends string> {
  title: string;
  message?: string;
  /** The first action is the primary one. */
  actions?: DialogAction<Id>[];
  /** The label of the dismissing button. Defaults to "Cancel", or "OK" without actions. */
  dismissLabel?: string;
}

/** System dialogs. Each resolves with the chosen action's id, or null when dismissed. */
export interface Dialogs {
  /** Takes at most two actions: an Android alert has three buttons. */
  showAlert<Id extends string>(options: DialogOptions<Id>): Promise<Id | null>;
  /** An action sheet on iOS and an alert on Android, so at most two actions. */
  showActionSheet<Id extends string>(
    options: DialogOptions<Id>,
  ): Promise<Id | null>;
}
