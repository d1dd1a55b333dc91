import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/icon-button';
import { createStylesHook, useColors } from '@/components/ui/theme';

/** Less than a scroll view's touch slop, so that a drag on the handle wins over scrolling. */
const DRAG_THRESHOLD = 5;
const SETTLE_DURATION_MS = 150;

interface SortableRowProps {
  id: string;
  /** The stored index. */
  index: number;
  /** The ids of all rows in display order. A drag changes it before `onDrop` is called. */
  orderedIds: SharedValue<string[]>;
  rowHeight: number;
  handleLabel: string;
  onHandlePress: () => void;
  onDrop: (targetIndex: number) => void;
  children: ReactNode;
}

/** A row with a drag handle. Its position comes from `orderedIds` alone, so a drop never flickers. */
export function SortableRow({
  id,
  index,
  orderedIds,
  rowHeight,
  handleLabel,
  onHandlePress,
  onDrop,
  children,
}: SortableRowProps): ReactNode {
  const styles = useStyles();
  const { surface, primaryContainer } = useColors();
  // Null unless this row is being dragged.
  const dragY = useSharedValue<number | null>(null);
  // The handle follows the finger, so the release that ends a drag could count as a press.
  const hasDragged = useSharedValue(false);

  function setDisplayIndex(displayIndex: number): void {
    'worklet';
    if (orderedIds.get()[displayIndex] === id) return;
    const ids = orderedIds.get().filter((otherId) => otherId !== id);
    ids.splice(displayIndex, 0, id);
    orderedIds.set(ids);
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${id}`)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onUpdate(({ translationY }) => {
      const maxY = (orderedIds.get().length - 1) * rowHeight;
      const y = Math.max(0, Math.min(index * rowHeight + translationY, maxY));
      dragY.set(y);
      setDisplayIndex(Math.round(y / rowHeight));
    })
    .onEnd((_event, isCompleted) => {
      const targetIndex = orderedIds.get().indexOf(id);
      dragY.set(null);
      if (!isCompleted) setDisplayIndex(index);
      else if (targetIndex !== index) scheduleOnRN(onDrop, targetIndex);
    });

  const positionStyle = useAnimatedStyle(() => {
    const y = dragY.get();
    if (y !== null)
      return { zIndex: 1, backgroundColor: primaryContainer, transform: [{ translateY: y }] };
    // A new row renders before `orderedIds` includes it.
    const displayIndex = orderedIds.get().includes(id) ? orderedIds.get().indexOf(id) : index;
    const translateY = withTiming(displayIndex * rowHeight, { duration: SETTLE_DURATION_MS });
    return { zIndex: 0, backgroundColor: surface, transform: [{ translateY }] };
  });

  return (
    <Animated.View style={[styles.row, { height: rowHeight }, positionStyle]}>
      {children}
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <IconButton
            icon="reorder-two-outline"
            color="textSecondary"
            label={handleLabel}
            onPress={() => !hasDragged.get() && onHandlePress()}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
