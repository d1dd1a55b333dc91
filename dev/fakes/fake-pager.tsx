import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PagerProps } from '@/lib/services/native-views';

/** Keeps every page mounted, as the phone's pager does, and displays one. It has no swipe gesture. */
export function FakePager({ pageIndex, children }: PagerProps): ReactNode {
  return (
    <View testID="pager" style={{ flex: 1 }}>
      {children.map((page, index) => (
        <View key={page.key} style={{ flex: 1, display: index === pageIndex ? 'flex' : 'none' }}>
          {page}
        </View>
      ))}
    </View>
  );
}
