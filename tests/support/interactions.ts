import { fireEvent, screen, userEvent } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Focuses the input with `label` and replaces its text. The input stays focused. */
export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await advanceTime(0);
}

/** Replaces the text of the input with `label`, then ends editing. */
export async function fillField(label, text) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

/** Opens the `SelectField` with `label` and chooses `optionName`. */
export async function selectOption(label, optionName) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl('radio', optionName);
}
