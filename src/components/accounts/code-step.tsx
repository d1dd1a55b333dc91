import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { applyCodeInput, CODE_LENGTH, extractCode } from '@/lib/accounts/account-forms';
import { useCountdown } from '@/lib/accounts/use-countdown';
import { useRequestCode, useVerifyCode } from '@/lib/accounts/use-sign-in';
import { getApiErrorMessage, hasErrorCode } from '@/lib/api/api-error';
import type { Account } from '@/lib/api/api-types';
import { showToast } from '@/lib/feedback/toast';

import { CodeField } from './code-field';
import { FormIntroduction } from './form-introduction';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onVerified: (account: Account) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(email);

  function showError(error: unknown): void {
    setErrorMessage(getApiErrorMessage(error));
    if (hasErrorCode(error, 'invalid_code', 'code_expired')) setCode('');
  }

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, { onSuccess: onVerified, onError: showError });
  }

  function changeCode(text: string): void {
    const newCode = applyCodeInput(code, text);
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH) submitCode(newCode);
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await getStringAsync());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else setErrorMessage('There’s no code to paste. Copy it from the email first.');
  }

  function handleCodeResent(): void {
    setCode('');
    setErrorMessage(null);
    restartCountdown();
    showToast({ message: 'A new code is on its way' });
  }

  return (
    <Screen
      header={<ScreenHeader title="Sign In" />}
      footer={
        <Button
          label="Continue"
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ScreenScrollView>
        <FormIntroduction title="Check your email">
          Enter the {CODE_LENGTH}-digit code we sent to <Text variant="bodyStrong">{email}</Text>.
        </FormIntroduction>
        <CodeField code={code} error={errorMessage} onChangeText={changeCode} />
        <Button
          variant="tonal"
          icon="clipboard-outline"
          label="Paste code"
          onPress={() => void pasteCode().catch(showError)}
        />
        <View style={styles.links}>
          {remainingSeconds > 0 ? (
            <Text color="textSecondary">Resend in {remainingSeconds} s</Text>
          ) : (
            <Button
              variant="text"
              label="Resend code"
              isLoading={requestCode.isPending}
              onPress={() =>
                requestCode.mutate(email, { onSuccess: handleCodeResent, onError: showError })
              }
            />
          )}
          <Button variant="text" label="Change email" onPress={onChangeEmail} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
