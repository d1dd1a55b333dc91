import { useState, type ReactNode } from 'react';

import { isFakeApiSelected, toggleFakeApi } from './api-selection';
import { DENIED_PERMISSIONS_STORAGE_KEY } from './preview-media-services';

function isCameraDenied(): boolean {
  return localStorage.getItem(DENIED_PERMISSIONS_STORAGE_KEY) === 'camera';
}

function toggleCameraPermission(): void {
  localStorage.setItem(DENIED_PERMISSIONS_STORAGE_KEY, isCameraDenied() ? '' : 'camera');
  location.reload();
}

/** Development tools beside the app. */
export function PreviewControls(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <aside className="preview-controls" data-testid="preview-controls">
      <button aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Preview tools
      </button>
      {isOpen && (
        <>
          <button onClick={() => location.assign('/?data=sample')}>Load sample notebook</button>
          <button onClick={toggleFakeApi}>
            {isFakeApiSelected() ? 'Use the real server' : 'Use the in-memory Feed'}
          </button>
          <button onClick={toggleCameraPermission}>
            {isCameraDenied() ? 'Allow the camera' : 'Deny the camera'}
          </button>
        </>
      )}
    </aside>
  );
}
