import { act, fireEvent, screen } from '@testing-library/react-native';

export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
