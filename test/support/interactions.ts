import {act, fireEvent, screen} from '@testing-library/react-native';

/** Presses `element` (or the element that it resolves to) and flushes pending effects. */
export async function pressElement(element) {
  const resolvedElement = await element;
  await act(async () => fireEvent.press(resolvedElement));
}

export const pressButton = (name: string | RegExp) =>
  pressElement(screen.findByRole('button', {name}));
export const pressLabel = (label: string) =>
  pressElement(screen.findByLabelText(label));
export const pressTestId = (testId: string) =>
  pressElement(screen.findByTestId(testId));
export const pressText = (text: string | RegExp) =>
  pressElement(screen.findByText(text));

export const enterText = (element, text: string) =>
  act(async () => fireEvent.changeText(element, text));

export const waitForTimeout = (timeoutMs: number) =>
  act(() => new Promise(resolve => setTimeout(resolve, timeoutMs)));
