import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/text';
import { createStylesHook, radii } from '@/components/ui/theme';
import { useAccountManager } from '@/lib/accounts/account-context';
import type { Profile } from '@/lib/api/api-types';

export const DEFAULT_AVATAR_SIZE = 36;

interface AvatarProps {
  profile: Pick<Profile, 'displayName' | 'avatarKey'>;
  size?: number;
  /** A photo that is not uploaded yet. It replaces `profile.avatarKey`. */
  localUri?: string;
}

/** A member's photo over their initial. It is decorative: the name is always beside it. */
export function Avatar({
  profile: { displayName, avatarKey },
  size = DEFAULT_AVATAR_SIZE,
  localUri,
}: AvatarProps): ReactNode {
  const styles = useStyles();
  const api = useStore(useAccountManager().store, (state) => state.session?.api);
  const source = useMemo(() => {
    if (localUri) return { uri: localUri };
    return avatarKey ? api?.getMediaSource(avatarKey, 'thumbnail') : undefined;
  }, [api, avatarKey, localUri]);
  const [initial = ''] = displayName.trim();

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial.toUpperCase()}
      </Text>
      {source && (
        <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
}));
