import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import type { ProfileForm } from '@/lib/accounts/account-forms';

export function DisplayNameField({
  control,
}: {
  control: Control<ProfileForm, unknown, ProfileForm>;
}): ReactNode {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Display name"
      hint="Shown on your posts and comments."
      placeholder="Your name or your studio’s"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
