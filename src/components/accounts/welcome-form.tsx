import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { profileFormSchema } from '@/lib/accounts/account-forms';
import type { Session } from '@/lib/accounts/session';
import { useUpdateProfile } from '@/lib/accounts/use-account-actions';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { CommunityGuidelines } from './community-guidelines';
import { DisplayNameField } from './display-name-field';
import { FormIntroduction } from './form-introduction';

/** Where a new member picks a display name and accepts the guidelines. */
export function WelcomeForm({ session }: { session: Session }): ReactNode {
  const updateProfile = useUpdateProfile(session);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: '' },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    disableDiscardGuard();
    navigateBack();
  }

  const submitForm = handleSubmit(({ displayName }) =>
    updateProfile.mutate({ displayName, hasAcceptedGuidelines: true }, { onSuccess: closeForm }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Your Profile" />}
      footer={
        <Button
          label="Agree and join"
          isLoading={updateProfile.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScreenScrollView>
        <FormIntroduction title="Welcome to the community">
          Choose a name and agree to the guidelines below. Your notebook stays private.
        </FormIntroduction>
        <DisplayNameField control={control} />
        <CommunityGuidelines />
      </ScreenScrollView>
    </Screen>
  );
}
