import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { emailFormSchema, INVALID_EMAIL_MESSAGE } from '@/lib/accounts/account-forms';
import { useRequestCode } from '@/lib/accounts/use-sign-in';
import { getApiErrorMessage, hasErrorCode } from '@/lib/api/api-error';

import { FormIntroduction } from './form-introduction';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const requestCode = useRequestCode();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await requestCode.mutateAsync(email);
      onCodeSent(email);
    } catch (error) {
      const isInvalid = hasErrorCode(error, 'validation_failed');
      setError('email', { message: isInvalid ? INVALID_EMAIL_MESSAGE : getApiErrorMessage(error) });
    }
  });

  function submitForm(): void {
    // A second request would invalidate the code of the first.
    if (!formState.isSubmitting) void sendCode();
  }

  return (
    <Screen
      header={<ScreenHeader title="Sign In" />}
      footer={<Button label="Send code" isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      <ScreenScrollView>
        <FormIntroduction title="What’s your email?">
          We’ll send you a code, so there’s no password to remember. If you’re new, this creates
          your account.
        </FormIntroduction>
        <FormTextField
          control={control}
          name="email"
          label="Email"
          hint="Other potters never see it."
          placeholder="name@example.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </ScreenScrollView>
    </Screen>
  );
}
