import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  ScrollView,
  useWindowDimensions,
  type LayoutRectangle,
} from 'react-native';

import { Text } from '@/components/ui/text';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { STAGES, type Stage } from '@/lib/domain/stages';
import { logError } from '@/lib/errors/log-error';

import { DETAIL_TAB_LABELS, DETAIL_TABS } from './detail-tabs';
import { StageDot } from './stage-dot';

interface DetailTabBarProps {
  /** The piece's current stage. */
  stage: Stage;
  selectedIndex: number;
  onSelect: (tabIndex: number) => void;
}

/** A scrolling row of tabs that keeps the selected one centered. */
export function DetailTabBar({ stage, selectedIndex, onSelect }: DetailTabBarProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<number, number>>({});
  const selectedCenter = tabCenters[selectedIndex] ?? 0;

  useEffect(() => {
    const x = Math.max(0, selectedCenter - windowWidth / 2);
    AccessibilityInfo.isReduceMotionEnabled()
      .then((isMotionReduced) => scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced }))
      .catch((error) => logError('isReduceMotionEnabled', error));
  }, [selectedCenter, windowWidth]);

  function recordTabCenter(tabIndex: number, { x, width }: LayoutRectangle): void {
    setTabCenters((centers) => ({ ...centers, [tabIndex]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {DETAIL_TABS.map((tab, index) => {
        const isSelected = index === selectedIndex;
        const tabStage = STAGES[index];
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            onLayout={(event) => recordTabCenter(index, event.nativeEvent.layout)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            {tabStage && <StageDot stage={tabStage} isReached={index <= STAGES.indexOf(stage)} />}
            <Text
              variant={isSelected ? 'bodyStrong' : 'label'}
              color={isSelected ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {DETAIL_TAB_LABELS[tab]}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  tabs: { gap: 20, paddingHorizontal: spacing.lg },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.primary },
  label: { fontSize: 15, lineHeight: 20 },
}));
