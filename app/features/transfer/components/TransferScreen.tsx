import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@app/components/Banner';
import { Button, type ButtonProps } from '@app/components/Button';
import { ProgressBar } from '@app/components/ProgressBar';
import { ModalScreen } from '@app/components/screen/ModalScreen';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useTheme } from '@app/theme/useTheme';
import { SPACING } from '@data/design/tokens';
import type { Task, TaskProgress } from '@data/hooks/useTask';

import { useTaskGuard } from '../hooks/useTaskGuard';

interface TransferScreenProps {
  title: string;
  /** While it runs, its progress replaces the content. */
  task?: Pick<Task, 'progress' | 'errorMessage'> &
    Partial<Pick<Task, 'cancelTask'>>;
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Returns to the previous step, in place of closing the modal. */
  onBack?(): void;
  children: ReactNode;
}

function ProgressPanel({ label, fraction }: TaskProgress): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text variant="section" align="center">
        {label}…
      </Text>
      <ProgressBar label={label} value={fraction} max={1} height={8} />
      <Text variant="caption" color="textSecondary" align="center">
        Keep Holdall open until this finishes.
      </Text>
    </View>
  );
}

/** The modal around each step of an export, a restore or an import. */
export function TransferScreen({
  title,
  task,
  primaryAction,
  secondaryAction,
  onBack,
  children,
}: TransferScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const { progress = null, errorMessage, cancelTask } = task ?? {};

  useTaskGuard(progress, cancelTask !== undefined);
  const goBack = progress ? undefined : onBack;

  const actions = progress ? (
    cancelTask && <Button label="Stop" variant="tonal" onPress={cancelTask} />
  ) : (
    <View style={styles.actions}>
      {primaryAction && <Button {...primaryAction} />}
      {secondaryAction && (
        <Button variant="text" size="medium" {...secondaryAction} />
      )}
    </View>
  );
  // At large text sizes, two pinned buttons would cover half of a small screen.
  const isPinned = !(isLargeText && secondaryAction);
  return (
    // The key starts each state at the top of its scroll view.
    <ModalScreen
      key={progress ? 'progress' : 'content'}
      title={title}
      cancelLabel={goBack ? 'Back' : 'Close'}
      isLaterStep={goBack !== undefined}
      onCancel={goBack}
      footer={isPinned && actions}
    >
      {errorMessage && !progress ? (
        <Banner
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          message={errorMessage}
        />
      ) : null}
      {progress ? <ProgressPanel {...progress} /> : children}
      {!isPinned && actions}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  actions: { gap: SPACING.xs },
});
