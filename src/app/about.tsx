import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';

import { PrivacySummary } from '@/components/about/privacy-summary';
import { CommunityGuidelines } from '@/components/accounts/community-guidelines';
import { WareboardIllustration } from '@/components/illustrations/wareboard-illustration';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { showToast } from '@/lib/feedback/toast';
import { getBuildInfo } from '@/lib/settings/build-info';

function composeEmail(address: string): void {
  Linking.openURL(`mailto:${address}`).catch(() =>
    showToast({ message: `No mail app opened. You can write to ${address}.`, isError: true }),
  );
}

export default function AboutRoute(): ReactNode {
  const { version, contactEmail } = getBuildInfo();
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <ScreenScrollView>
        <WareboardIllustration />
        <View>
          <Text variant="title" isCentered>
            Wareboard
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            Version {version}
          </Text>
        </View>
        <PrivacySummary />
        <CommunityGuidelines />
        {contactEmail !== undefined && (
          <ListGroup title="Contact">
            <ListRow
              icon="mail-outline"
              title="Email us"
              subtitle={contactEmail}
              onPress={() => composeEmail(contactEmail)}
            />
          </ListGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
