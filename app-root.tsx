import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from '@/lib/services/services';
import { ServicesContext } from '@/lib/services/services-context';

const routes = require.context('./src/app');

/** The whole app. Each entry point injects its own `services`. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
