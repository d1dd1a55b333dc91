import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { spacing } from '@/components/ui/theme';
import type { ProfileUpdate } from '@/lib/accounts/use-account-actions';
import type { Profile } from '@/lib/api/api-types';
import { showWriteError } from '@/lib/feedback/toast';
import { useServices } from '@/lib/services/services-context';

import { Avatar } from './avatar';

interface AvatarFieldProps {
  profile: Profile;
  value: ProfileUpdate['avatarUri'];
  onChange: (avatarUri: string | null) => void;
}

export function AvatarField({ profile, value, onChange }: AvatarFieldProps): ReactNode {
  const { mediaPicker } = useServices();
  const avatarKey = value === undefined ? profile.avatarKey : null;
  const hasPhoto = !!value || avatarKey !== null;

  async function pickPhoto(): Promise<void> {
    const [photo] = await mediaPicker.pickMedia({ allowsVideos: false, selectionLimit: 1 });
    if (photo) onChange(photo.uri);
  }

  return (
    <View style={styles.field}>
      <Avatar profile={{ ...profile, avatarKey }} localUri={value ?? undefined} size={112} />
      <View style={styles.buttons}>
        <Button
          variant="text"
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          onPress={() => void pickPhoto().catch(showWriteError)}
        />
        {hasPhoto && <Button variant="plain" label="Remove photo" onPress={() => onChange(null)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
