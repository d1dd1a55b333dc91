import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';

import { FiltersForm, type FiltersFormProps } from './filters-form';

const SNAP_POINTS = ['92%'];
const ANIMATION_CONFIG = { duration: 250 };

interface FiltersSheetProps extends FiltersFormProps {
  /** Called when the closing animation ends. */
  onClose: () => void;
}

/** A draggable sheet that opens when it is mounted. Closing it without Apply changes nothing. */
export function FiltersSheet({ criteria, onApply, onClose }: FiltersSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = (): void => sheetRef.current?.close();
  useAnnouncement('Filters');
  return (
    <Overlay onClose={closeSheet}>
      <BottomSheet
        ref={sheetRef}
        // By default the sheet is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        onClose={onClose}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title">
            Filters
          </Text>
          <IconButton icon="close" label="Close" onPress={closeSheet} />
        </View>
        <FiltersForm
          criteria={criteria}
          onApply={(filters) => {
            onApply(filters);
            closeSheet();
          }}
        />
      </BottomSheet>
    </Overlay>
  );
}

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.inputBorder },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
}));
