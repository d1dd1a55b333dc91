import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { formatConeRange, type ConeRange } from '@/lib/domain/cone-range';
import type { MaterialType } from '@/lib/domain/material-types';
import type { LibraryReference } from '@/lib/library/choices';
import { useChoice } from '@/lib/library/use-choices';

import { LibraryThumbnail } from './library-thumbnail';

/** A longer name is set in smaller type, so that it does not fill the screen. */
const MAX_TITLE_VARIANT_LENGTH = 40;
/** At the default text size. With less room, the text wraps below the picture. */
const MIN_TEXT_WIDTH = 140;

interface RecordHeadingProps {
  reference: LibraryReference;
  name: string;
  subtitle: string;
  type?: MaterialType | null;
  coneRange: ConeRange;
}

/** The picture, name and cone range at the top of a material or a recipe. */
export function RecordHeading({
  reference,
  name,
  subtitle,
  type = null,
  coneRange,
}: RecordHeadingProps): ReactNode {
  const photoFileName = useChoice(reference.id)?.photoFileName ?? null;
  const { fontScale } = useWindowDimensions();
  const coneText = formatConeRange(coneRange);
  return (
    <View style={styles.row}>
      <LibraryThumbnail kind={reference.kind} type={type} photoFileName={photoFileName} size={96} />
      <View style={[styles.text, { minWidth: MIN_TEXT_WIDTH * Math.min(fontScale, 2) }]}>
        <Text role="heading" variant={name.length > MAX_TITLE_VARIANT_LENGTH ? 'heading' : 'title'}>
          {name}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {coneText !== null && (
          <ChipGroup>
            <Chip icon="flame-outline" label={coneText} />
          </ChipGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});
