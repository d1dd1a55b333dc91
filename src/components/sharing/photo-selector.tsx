import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { createStylesHook, lightColors, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Media } from '@/lib/database/schema';
import { showToast } from '@/lib/feedback/toast';
import { MAX_POST_PHOTO_COUNT, togglePhotoId } from '@/lib/sharing/post-content';

const TILE_SIZE = 96;

interface PhotoSelectorProps {
  photos: Media[];
  selectedIds: string[];
  error?: string;
  onChange: (selectedIds: string[]) => void;
}

export function PhotoSelector({
  photos,
  selectedIds,
  error,
  onChange,
}: PhotoSelectorProps): ReactNode {
  const styles = useStyles();

  function togglePhoto(photoId: string): void {
    const newIds = togglePhotoId(selectedIds, photoId);
    if (newIds) onChange(newIds);
    else showToast({ message: `A post can have up to ${MAX_POST_PHOTO_COUNT} photos` });
  }

  return (
    <Field
      label="Photos"
      error={error}
      hint={`Tap up to ${MAX_POST_PHOTO_COUNT}, in the order you want.`}
    >
      <View style={styles.strip}>
        <FlashList
          horizontal
          data={photos}
          extraData={selectedIds}
          keyExtractor={(photo) => photo.id}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.stripContent}
          renderItem={({ item, index }) => (
            <SelectablePhoto
              photo={item}
              label={`Photo ${index + 1} of ${photos.length}`}
              selectionIndex={selectedIds.indexOf(item.id)}
              onPress={() => togglePhoto(item.id)}
            />
          )}
        />
      </View>
    </Field>
  );
}

interface SelectablePhotoProps {
  photo: Media;
  label: string;
  /** The photo's index in the post, or -1 if it is not selected. */
  selectionIndex: number;
  onPress: () => void;
}

function SelectablePhoto({
  photo,
  label,
  selectionIndex,
  onPress,
}: SelectablePhotoProps): ReactNode {
  const styles = useStyles();
  const isSelected = selectionIndex !== -1;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <MediaThumbnail media={photo} size={TILE_SIZE} />
      {isSelected && <View style={styles.outline} />}
      <View style={[styles.badge, isSelected && styles.selectedBadge]}>
        {isSelected && (
          <Text variant="captionStrong" color="onPrimary" allowFontScaling={false}>
            {selectionIndex + 1}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { height: TILE_SIZE, marginHorizontal: -spacing.lg },
  stripContent: { paddingHorizontal: spacing.md },
  tile: { marginHorizontal: spacing.xs },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.input,
  },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: lightColors.surface,
    borderRadius: radii.pill,
    backgroundColor: lightColors.scrim,
  },
  selectedBadge: { borderColor: colors.onPrimary, backgroundColor: colors.primary },
}));
