import { screen } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';

import { pressButton } from './interactions';
import { advanceTime, createTestApp, renderApp } from './render-app';
import { createTestPiece } from './test-records';

/** Launches the app on the Piece Detail of `piece`, and waits until its footer accepts taps. */
export async function openPiece(app, piece) {
  await renderApp(app, `/pieces/${piece.id}`);
  await screen.findByRole('tab', { name: 'Summary' });
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
}

/** Launches a new app on the Piece Detail of a new piece that has `fields`. */
export async function openNewPiece(fields = {}, appOptions = {}) {
  const app = await createTestApp(appOptions);
  const piece = await createTestPiece(app.database, fields);
  await openPiece(app, piece);
  return { app, database: app.database, piece };
}

export async function choosePieceAction(name) {
  await pressButton('More actions');
  await pressButton(name);
}

export function findStageChip(label) {
  return screen.findByRole('button', { name: `Stage: ${label}` });
}
