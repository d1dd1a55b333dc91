import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import frauncesSemiBold from '@assets/fonts/Fraunces-SemiBold.ttf';
import interMedium from '@assets/fonts/Inter-Medium.ttf';
import interRegular from '@assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@assets/fonts/Inter-SemiBold.ttf';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    'Fraunces-SemiBold': frauncesSemiBold,
    'Inter-Regular': interRegular,
    'Inter-Medium': interMedium,
    'Inter-SemiBold': interSemiBold,
  });
  return isLoaded || error !== null;
}
