import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, createTestApp } from './render-app';
import { signInTestMember } from './test-community';

/** The sizes that setup-react-native.ts gives to FlashList. */
const VIEWPORT = { width: 390, height: 900 };
export const CARD_HEIGHT = 100;

export const TEST_PROCESS = {
  clayBody: 'Speckled buff',
  cone: '6',
  atmosphere: 'oxidation',
  layers: [
    { material: 'Floating Blue', type: 'glaze', method: 'dipped', coats: 2, location: 'Rim' },
  ],
};

/** Returns an app in which `viewer` is signed in, and `post` by another member, `author`. */
export async function createFeedTestApp({ viewerFields = {}, postFields = {} } = {}) {
  const app = await createTestApp();
  const server = app.feedServer;
  const viewer = await signInTestMember(app, { displayName: 'Mara', ...viewerFields });
  const author = server.addMember({ displayName: 'Theo' });
  const post = server.addPost(author, { pieceTitle: 'Serving bowl', ...postFields });
  return { app, server, network: server.network, viewer, author, post };
}

/** Adds "Pot 1" to "Pot `postCount`", so that "Pot 1" is at the top of the Feed. */
export function addNumberedPosts(server, author, postCount) {
  for (let postNumber = postCount; postNumber >= 1; postNumber -= 1) {
    server.addPost(author, { pieceTitle: `Pot ${postNumber}` });
  }
}

export async function scrollList(testId, offsetY) {
  fireEvent.scroll(screen.getByTestId(testId), {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { ...VIEWPORT, height: offsetY + VIEWPORT.height },
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTime(100);
}

export async function pullToRefresh(testId = 'card-list') {
  const { refreshControl } = screen.getByTestId(testId).props;
  act(() => refreshControl.props.onRefresh());
  await advanceTime(100);
}
