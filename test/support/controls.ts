import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

/** Presses a control, and waits for the engine calls that follow. */
export async function pressControl(user, role: string, name: string | RegExp) {
  await user.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Runs a whole gesture that activates at `startEvent` and then moves through `updateEvents`. */
export async function performGesture(
  testId: string,
  startEvent: object,
  ...updateEvents: object[]
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [startEvent, ...updateEvents]),
  );
  await advanceTime(0);
}

export async function performAccessibilityAction(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}
