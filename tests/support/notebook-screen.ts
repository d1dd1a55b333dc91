import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

const CARD_LABEL = /^.+, .*(In progress|Completed|Abandoned).*, /;

/** Returns the titles of the rendered cards. The order is the list's until a cell is recycled. */
export function getCardTitles() {
  return screen
    .queryAllByLabelText(CARD_LABEL)
    .map((card) => card.props.accessibilityLabel.split(', ')[0]);
}

/** Returns the cards that the list has loaded, rendered or not, in order. */
export function getLoadedCards() {
  return screen.UNSAFE_getByProps({ testID: 'piece-list' }).props.data;
}

export async function loadNextPage() {
  fireEvent(await screen.findByTestId('piece-list'), 'endReached');
  await advanceTime(10);
}
