import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Services } from '@/lib/services/services';

import { PreviewControls } from './preview-controls';
import { PREVIEW_CSS } from './preview-css';
import { AppRoot } from '../../app-root';

/** The app in a column as wide as a large phone. */
export function Preview({ services }: { services: Services }): ReactNode {
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <AppRoot services={services} />
      </View>
      <PreviewControls />
      <style>{PREVIEW_CSS}</style>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: '#CFCBC3' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
