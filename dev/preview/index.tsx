import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { loadRequestedData } from './load-requested-data';
import { Preview } from './preview';
import { createPreviewServices } from './preview-services';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  await loadRequestedData(services);
  registerRootComponent(() => <Preview services={services} />);
}

void startPreview();
