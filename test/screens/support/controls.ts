import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from './phone';

export const press = async (text: string) => fireEvent.press(await screen.findByText(text));

/** In Android's dialog, or on the wheel of iOS. */
export async function pickMoment(label: RegExp, moment: string) {
  phone.dialogAnswer = new Date(moment);
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(field));
  if (Platform.OS === 'android') return;
  fireEvent(await screen.findByTestId('clock-wheel'), 'valueChange', {}, new Date(moment));
  await press('Done');
}

/** In Android's drop-down, or on the wheel of iOS. */
export async function pickOption(label: string, value: string) {
  if (Platform.OS === 'ios') fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}:`)));
  const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
  fireEvent(picker!, 'valueChange', value);
  if (Platform.OS === 'ios') await press('Done');
}
