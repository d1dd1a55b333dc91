import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { DarkScreen } from '../dark-screen';
import { GalleryPager, type GalleryPage, type GalleryPagerProps } from './gallery-pager';

interface GalleryScreenProps<Item> extends GalleryPagerProps<Item> {
  footer?: ReactNode;
}

/** The pager under a header with Close, and with Previous and Next as alternatives to a swipe. */
export function GalleryScreen<Item extends GalleryPage>({
  footer,
  ...pagerProps
}: GalleryScreenProps<Item>): ReactNode {
  const { items, index, onIndexChange } = pagerProps;
  const header = (
    <View style={styles.header}>
      <IconButton icon="close" label="Close" onPress={navigateBack} />
      <View style={styles.position}>
        {items.length > 1 && (
          <IconButton
            icon="chevron-back"
            label="Previous"
            size={20}
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
        )}
        <Text role="heading" aria-live="polite" variant="heading" style={styles.counter}>
          {index + 1} of {items.length}
        </Text>
        {items.length > 1 && (
          <IconButton
            icon="chevron-forward"
            label="Next"
            size={20}
            disabled={index === items.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        )}
      </View>
    </View>
  );

  return (
    <DarkScreen header={header} footer={footer}>
      {/* The pager keeps its scroll offset and zoom, so it remounts when the item count changes. */}
      <GalleryPager key={items.length} {...pagerProps} />
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.xs + MIN_TOUCH_SIZE,
  },
  position: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  counter: { fontVariant: ['tabular-nums'] },
});
