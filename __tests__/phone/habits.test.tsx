import { fireEvent, screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test('a habit is made, checked, archived, tracked again, deleted and brought back', async () => {
  await renderApp();
  await press('tab', 'Habits');
  await screen.findByText('Add a routine to track.');

  await press('button', 'New habit');
  await press('button', 'Save');
  await screen.findByText('Give the habit a name.');
  fireEvent.changeText(screen.getByLabelText('Name'), '  Stretch ');
  await press('button', 'Save');

  await press('checkbox', 'Stretch');
  await press('button', 'Stretch, 1 day streak');
  expect(await screen.findByTestId('longest-streak')).toHaveTextContent('1 day');

  await press('button', 'Archive');
  await screen.findByText('Archived');
  await press('button', 'Track again');
  await press('button', 'Back');
  expect(await screen.findByRole('checkbox', { name: 'Stretch' })).toBeChecked();

  await press('button', 'Stretch, 1 day streak');
  await press('button', 'Delete habit');
  await press('button', 'Delete');
  await screen.findByText('Add a routine to track.');
  await press('button', 'Undo');
  expect(await screen.findByRole('checkbox', { name: 'Stretch' })).toBeChecked();
});
