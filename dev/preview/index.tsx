import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { Preview } from './preview';
import { createPreviewServices } from './preview-services';

void createPreviewServices().then((services) =>
  registerRootComponent(() => <Preview services={services} />),
);
