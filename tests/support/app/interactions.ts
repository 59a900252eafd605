import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Element = ReturnType<typeof screen.getByRole>;

function createTouchEvent() {
  return {
    persist() {},
    currentTarget: { measure() {} },
    nativeEvent: { pageX: 0, pageY: 0, timestamp: Date.now(), touches: [], changedTouches: [] },
  };
}

/**
 * Touches and releases `element`, without the delays of `userEvent.press`. `fireEvent.press` would
 * call the `onPress` prop of a wrapping component even when the control is disabled.
 */
export function pressElement(element: Element): void {
  if (!element.props.onStartShouldSetResponder?.(createTouchEvent())) return;
  fireEvent(element, 'responderGrant', createTouchEvent());
  fireEvent(element, 'responderRelease', createTouchEvent());
}

export function findControl(name: string | RegExp, role = 'button'): Promise<Element> {
  return screen.findByRole(role, { name });
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  pressElement(await findControl(name, role));
}

/** Replaces the text of the field labelled `label`, as a paste does. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Scrolls the list that contains `row`, in which every row is 100 points high. */
export function scrollToRow(row: Element, rowIndex: number): void {
  const contentOffset = { x: 0, y: rowIndex * 100 };
  fireEvent.scroll(row, {
    nativeEvent: {
      contentOffset,
      contentSize: { width: 400, height: contentOffset.y + 900 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

export async function waitForText(text: string | RegExp): Promise<void> {
  await screen.findByText(text);
}

export async function waitForPath(path: string): Promise<void> {
  await waitFor(() => expect(screen).toHavePathname(path));
}
