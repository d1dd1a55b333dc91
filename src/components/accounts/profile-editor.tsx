import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { profileFormSchema } from '@/lib/accounts/account-forms';
import { useSession } from '@/lib/accounts/session-context';
import { useUpdateProfile, type ProfileUpdate } from '@/lib/accounts/use-account-actions';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { AvatarField } from './avatar-field';
import { DisplayNameField } from './display-name-field';

export function ProfileEditor(): ReactNode {
  const session = useSession();
  const updateProfile = useUpdateProfile(session);
  const [avatarUri, setAvatarUri] = useState<ProfileUpdate['avatarUri']>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { displayName: session.account.displayName },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty || avatarUri !== undefined);

  function closeEditor(): void {
    disableDiscardGuard();
    navigateBack();
  }

  const submitForm = handleSubmit(({ displayName }) =>
    updateProfile.mutate({ displayName, avatarUri }, { onSuccess: closeEditor }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Edit Profile" />}
      footer={
        <Button
          label="Save"
          isLoading={updateProfile.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <ScreenScrollView>
        <AvatarField profile={session.account} value={avatarUri} onChange={setAvatarUri} />
        <DisplayNameField control={control} />
      </ScreenScrollView>
    </Screen>
  );
}
