import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, type Role } from 'react-native';

import type { TabParamList } from '@/navigation/types';

import type { FakeServer } from '../fake-server';

type TestElement = typeof screen.root;

/**
 * Retries until the element exists, and presses it in the same tick. With `userEvent`, a response
 * could replace the element between the query and the end of the press.
 */
async function pressElement(getElement: () => TestElement): Promise<void> {
  await waitFor(() => void fireEvent.press(getElement()));
}

function getOpenSheet(): TestElement {
  return screen.root.find((element) => element.type === Modal && element.props.visible === true);
}

/** A button that shows progress ignores presses, so it counts as absent. */
function getIdleButton(name: string | RegExp, container: TestElement = screen.root): TestElement {
  const button = within(container).getByRole('button', { name, disabled: false });
  expect(within(button).queryByRole('progressbar')).not.toBeOnTheScreen();
  return button;
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(() => getIdleButton(name));
}

/** For a button whose name also occurs on the screen behind the open sheet. */
export function pressSheetButton(name: string | RegExp): Promise<void> {
  return pressElement(() => getIdleButton(name, getOpenSheet()));
}

/** Clears the faults in the tick of the press, so that no background refetch recovers first. */
export function retryWithoutFaults(server: FakeServer): Promise<void> {
  return pressElement(() => {
    const button = getIdleButton('Retry');
    server.faults.clear();
    return button;
  });
}

export function pressControl(role: Role, name: string | RegExp): Promise<void> {
  return pressElement(() => screen.getByRole(role, { name }));
}

export function selectOption(name: string): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: keyof TabParamList): Promise<void> {
  return pressElement(() => screen.getByLabelText(new RegExp(`^${name}(, \\d+ waiting)?$`)));
}

/** Replaces the text of each field, given by its label. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await waitFor(() => void fireEvent.changeText(screen.getByLabelText(label), value));
  }
}
