import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import type { PermissionName } from '@/lib/services/media-services';

interface Explanation {
  icon: IconName;
  title: string;
  message: string;
}

export const PERMISSION_EXPLANATIONS: Record<PermissionName, Explanation> = {
  camera: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'To take photos here, allow the camera in Settings. Everything else works without it.',
  },
  microphone: {
    icon: 'mic-off-outline',
    title: 'Microphone access is off',
    message: 'Videos will record without sound.',
  },
};

interface PermissionNoticeProps {
  name: PermissionName;
  onOpenSettings: () => void;
}

/** Explains a denied permission inline, so that the rest of the screen stays usable. */
export function PermissionNotice({ name, onOpenSettings }: PermissionNoticeProps): ReactNode {
  const styles = useStyles();
  const { icon, title, message } = PERMISSION_EXPLANATIONS[name];
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={22} color="textSecondary" />
      <View style={styles.content}>
        <Text role="alert" aria-live="polite" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        <Button variant="text" label="Open settings" onPress={onOpenSettings} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  content: { flex: 1, alignItems: 'flex-start' },
}));
