import { fireEvent, screen, within } from '@testing-library/react-native';

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
export const choose = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const onPlate = (text) => within(screen.getByTestId('plate')).getByText(text);
