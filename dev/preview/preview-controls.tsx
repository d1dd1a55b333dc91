import { useState, type ReactNode } from 'react';

import { isFakeApiSelected, toggleFakeApi } from './api-selection';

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
        </>
      )}
    </aside>
  );
}
