import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WareboardIllustration } from '@/components/illustrations/wareboard-illustration';
import { ListGroup, ListRow } from '@/components/ui/list';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

export function Welcome(): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <WareboardIllustration />
      <View style={styles.heading}>
        <Text role="heading" variant="largeTitle" isCentered>
          Wareboard
        </Text>
        <Text color="textSecondary" isCentered>
          Remember how you made every pot.
        </Text>
      </View>
      <ListGroup>
        <ListRow
          icon="arrow-forward-circle-outline"
          title="One tap for each stage"
          subtitle="From wet clay to the final firing, a single pot or a whole batch."
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Yours, on your phone"
          subtitle="Works with no signal and no account, and backs up to one file."
        />
        <ListRow
          icon="people-outline"
          title="Learn from other potters"
          subtitle="See the clay, cone and glazes behind their work, and share your own."
        />
      </ListGroup>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl, paddingTop: spacing.xl },
  heading: { gap: spacing.xs },
});
