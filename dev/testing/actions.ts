import { screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import type { TabParamList } from '@/navigation/types';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** For a button whose name also occurs on the screen behind the open sheet. */
export async function pressSheetButton(name: string | RegExp): Promise<void> {
  const sheet = screen.root.find(
    (element) => element.type === Modal && element.props.visible === true,
  );
  await userEvent.press(within(sheet).getByRole('button', { name }));
}

export async function selectOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Replaces the text of each field, given by its label. */
export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}

export async function openTab(name: keyof TabParamList): Promise<void> {
  await userEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+ waiting)?$`)));
}
