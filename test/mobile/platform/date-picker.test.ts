import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, renderInPortal, typeText } from '../support/render-app';
import { database } from '../support/server-database';

async function pickDueDate(date) {
  if (Platform.OS === 'ios') {
    return fireEvent(screen.getByLabelText('Due'), 'valueChange', {}, date);
  }
  await pressButton(/^Due: /);
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  await act(async () => onValueChange({}, date));
}

test('a due date picked late in the evening is saved as that local date', async () => {
  await renderInPortal('/tasks/new?projectId=prj_launch');
  await typeText('Task title', 'Order paper');
  await pressButton('Due: Add a date');
  await pickDueDate(new Date(2030, 4, 17, 23, 30));
  await pressButton('Save');
  expect(database.tasks).toContainEqual(
    expect.objectContaining({ title: 'Order paper', dueDate: '2030-05-17' }),
  );
});
