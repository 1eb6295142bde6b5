import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { CODE_LENGTH } from '@data/account/CodeSignIn';
import { SPACING } from '@data/design/tokens';

import { useCodeVerification } from '../../hooks/useCodeVerification';
import { CodeInput } from './CodeInput';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  onSignedIn(): void;
  onCancelled(): void;
}

export function CodeStep({ email, ...callbacks }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const { verifyCode, resendCode, feedback } = useCodeVerification(email, {
    ...callbacks,
    onCodeRejected: () => setCode(''),
  });
  useAnnouncement(feedback?.message);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) {
      void verifyCode.runAction(nextCode);
    }
  }

  return (
    <View style={styles.step}>
      <SignInHeading title="Check your email">
        Enter the {CODE_LENGTH}-digit code we sent to{'\n'}
        <Text weight="500">{email}</Text>
      </SignInHeading>
      <CodeInput
        code={code}
        hasError={feedback?.isError === true && code === ''}
        onChange={changeCode}
      />
      {feedback && (
        <Text
          variant="subtitle"
          align="center"
          color={feedback.isError ? 'danger' : 'accent'}
        >
          {feedback.message}
        </Text>
      )}
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isRunning}
        onPress={() => verifyCode.runAction(code)}
      />
      <Button
        variant="text"
        size="medium"
        label="Send a new code"
        isLoading={resendCode.isRunning}
        onPress={resendCode.runAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.lg, paddingHorizontal: SPACING.sm },
});
