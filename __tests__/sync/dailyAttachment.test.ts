import { ensureDailyNote } from '../../src/workspace/notes/createNotes';
import { addAttachment } from '../../src/workspace/sync/attachments';
import { twoDevices } from '../support/syncDevices';

it('a daily note that holds only a recording reaches the other device', async () => {
  const { a, b, syncBoth } = await twoDevices();
  const noteId = await ensureDailyNote(a.ws, '2027-01-06');
  const bytes = Uint8Array.of(1);
  await addAttachment(a.ws, { noteId, kind: 'audio', extension: 'm4a', durationSec: 1, bytes });
  await syncBoth();
  expect(b.titles()).toEqual(['2027-01-06']);
});
