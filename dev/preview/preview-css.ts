/** A string, because `expo start --no-dev` omits imported CSS files from the page. */
export const PREVIEW_CSS = `
/* A phone draws no focus ring or scroll bar of its own. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.preview-controls {
  position: fixed;
  top: 16px;
  left: 16px;
  z-index: 1;
  display: grid;
  gap: 4px;
  justify-items: start;
  font: 13px system-ui;
}

.preview-controls :is(button, label) {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: #1f1d1a;
  color: #fff;
  font: inherit;
  cursor: pointer;
}

/* With no space beside the app, the closed control fits in the app's side margin. */
@media (max-width: 700px) {
  .preview-controls {
    top: 45%;
    left: 0;
  }
  .preview-controls button[aria-expanded='false'] {
    padding: 8px 0;
    border-radius: 0 6px 6px 0;
    font-size: 10px;
    opacity: 0.5;
    writing-mode: vertical-rl;
  }
}

/* A phone keeps the layout of a covered screen, and with it the scroll position of its list. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
`;
