import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { MediaKind } from '@/lib/database/schema';
import { navigateBack } from '@/lib/navigation/navigate-back';
import type { FlashMode } from '@/lib/services/media-services';

const FLASH_MODES: Record<MediaKind, [FlashMode, ...FlashMode[]]> = {
  photo: ['off', 'auto', 'on'],
  video: ['off', 'on'],
};
const TIMER_DELAYS_S: [number, ...number[]] = [0, 3, 10];

/** Returns the value after `current`, or the first value after the last. */
function getNextValue<Value>(values: [Value, ...Value[]], current: Value): Value {
  return values[values.indexOf(current) + 1] ?? values[0];
}

interface CameraHeaderProps {
  mode: MediaKind;
  flashMode: FlashMode;
  delayS: number;
  onFlashModeChange: (flashMode: FlashMode) => void;
  onDelayChange: (delayS: number) => void;
}

export function CameraHeader({
  mode,
  flashMode,
  delayS,
  onFlashModeChange,
  onDelayChange,
}: CameraHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.settings}>
        <SettingButton
          icon={flashMode === 'off' ? 'flash-off-outline' : 'flash'}
          label={`${mode === 'photo' ? 'Flash' : 'Light'} ${flashMode}`}
          isActive={flashMode !== 'off'}
          onPress={() => onFlashModeChange(getNextValue(FLASH_MODES[mode], flashMode))}
        />
        <SettingButton
          icon={delayS === 0 ? 'timer-outline' : 'timer'}
          label={delayS === 0 ? 'Timer off' : `Timer ${delayS} s`}
          isActive={delayS > 0}
          onPress={() => onDelayChange(getNextValue(TIMER_DELAYS_S, delayS))}
        />
      </View>
      <Button variant="text" label="Done" onPress={navigateBack} />
    </View>
  );
}

interface SettingButtonProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress: () => void;
}

function SettingButton({ icon, label, isActive, onPress }: SettingButtonProps): ReactNode {
  const color = isActive ? 'warning' : 'text';
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.setting}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  settings: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  // `minWidth` fits the longest label, so the next button does not move when this one changes.
  setting: {
    minWidth: 102,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
