import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** A screen paints its answer first, and the rest a frame later. */
const followed = () => act(() => jest.advanceTimersByTimeAsync(100));

async function pressRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await followed();
}

export const press = (name) => pressRole('button', name);
export const choose = (name) => pressRole('radio', name);

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await followed();
}

export const onPlate = (text) => within(screen.getByTestId('plate')).getByText(text);
