import '../support/d3Builds';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { TextInput } from 'react-native';
import { navigate, openNote } from '../../src/navigation/navigationRef';
import { createNote, readBody } from '../../src/store/notesStore';
import { workspace } from '../../src/store/session';
import { transact } from '../../src/workspace/transact';
import { addVersion } from '../../src/workspace/versions';
import { press, renderApp } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const setSelection = (TextInput.prototype.setSelection = jest.fn());
const body = () => screen.getByLabelText('Note');
const moveCaret = (at) =>
  fireEvent(body(), 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } });

test('a note is written with the toolbar and Enter, ticked in the preview and deleted', async () => {
  await renderApp();
  await press('tab', 'Notes');
  await screen.findByText('No notes yet. Start writing.');
  await press('button', 'New note');
  fireEvent.changeText(await screen.findByTestId('note-title'), 'Shopping');
  fireEvent(screen.getByTestId('note-title'), 'blur');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Milk');
  moveCaret(4);
  await press('button', 'Checkbox');

  // In the order of iOS, where the caret moves before the text arrives.
  fireEvent(body(), 'keyPress', { nativeEvent: { key: 'Enter' } });
  moveCaret(11);
  fireEvent.changeText(body(), '- [ ] Milk\n');
  expect(body()).toHaveDisplayValue('- [ ] Milk\n- [ ] ', { normalizer: String });
  expect(setSelection).toHaveBeenLastCalledWith(17, 17);
  fireEvent.changeText(body(), '- [ ] Milk\n- [ ] Oats');

  await press('button', 'Preview');
  await press('checkbox', 'Oats');
  await press('button', 'Back');
  expect(await readBody(workspace.titles.get('shopping')[0])).toBe('- [ ] Milk\n- [x] Oats');

  await press('button', 'Shopping');
  await press('button', 'Delete note');
  await press('button', 'Delete');
  await screen.findByText('No notes yet. Start writing.');
});

test('without Pro, history restores a conflict and hides the snapshots', async () => {
  await renderApp();
  const noteId = await act(() => createNote({ title: 'Paint', body: 'blue' }));
  await act(() =>
    transact(workspace, [], (tx) => {
      addVersion(tx, noteId, 'green');
      addVersion(tx, noteId, 'red', 'conflict');
    }),
  );
  act(() => openNote(noteId));
  await press('button', 'Version history');
  expect(await screen.findAllByTestId('version-row')).toHaveLength(1);
  fireEvent.press(screen.getByTestId('version-row'));
  await screen.findByText('red');
  await press('button', 'Restore');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('red');
  expect(workspace.records.reviewed.size).toBe(1);
});

test('search opens a note, which exports once Pro is bought and shows in the graph', async () => {
  await renderApp();
  await act(() => createNote({ title: 'Hills' }));
  await act(() => createNote({ title: 'Rocks', body: 'Quartz from the [[Hills]]' }));
  await press('button', 'Search');
  fireEvent.changeText(await screen.findByLabelText('Search notes'), 'quartz');
  fireEvent.press(await screen.findByTestId('search-match'));
  await screen.findByRole('button', { name: 'Open Hills' });

  await press('button', 'Export');
  await press('button', 'Buy lifetime');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Rocks\.md$/),
    expect.objectContaining({ mimeType: 'text/markdown' }),
  );
  const [uri] = shareAsync.mock.calls[0];
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toContain('Quartz from the [[Hills]]');

  act(() => navigate('Graph'));
  fireEvent(await screen.findByTestId('graph-view'), 'layout', {
    nativeEvent: { layout: { width: 1200, height: 1200 } },
  });
  await screen.findByRole('button', { name: 'Hills, linked with Rocks' });
});
