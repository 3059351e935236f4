import '../support/standIns/storage';
import { AppState, Platform } from 'react-native';
import * as cloudStorage from '../support/standIns/cloudStorage';
import * as documents from '../support/standIns/documentTree';
import * as fileSystem from '../support/standIns/fileSystem';
import { nativeError } from '../support/standIns/nativeError';

const mockReload = jest.fn();
const mockSaved = new Map();
jest.mock('expo', () => ({ reloadAppAsync: mockReload }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => mockSaved.get(key) ?? null,
  setItem: async (key, value) => void mockSaved.set(key, value),
}));

/** The app's modules as a new launch finds them, on the same phone. */
function launch() {
  let app;
  jest.isolateModules(() => {
    jest.doMock('expo-file-system', () => fileSystem);
    jest.doMock('react-native-cloud-storage', () => cloudStorage);
    jest.doMock('../../modules/document-tree', () => documents);
    app = { ...require('../../src/platform/folder'), ...require('../../src/platform/host') };
  });
  return app;
}

beforeEach(() => {
  mockSaved.clear();
  mockReload.mockClear();
  fileSystem.wipeDevice();
});

if (Platform.OS === 'ios') {
  it('moves from the device to iCloud once that is on, and stays after a sign-out', async () => {
    const { folderSource } = launch();
    expect((await folderSource.current()).kind).toBe('device');
    expect(folderSource.chooser).toBeUndefined();

    const moves = jest.fn();
    folderSource.onChange(moves);
    const resume = AppState.addEventListener.mock.calls.at(-1)[1];
    await resume('active');
    expect(moves).not.toHaveBeenCalled();
    cloudStorage.iCloud.signedIn = true;
    await Promise.all([resume('active'), resume('active')]);
    expect(moves.mock.calls).toMatchObject([[{ kind: 'icloud' }]]);

    cloudStorage.iCloud.signedIn = false;
    const folder = await launch().folderSource.current();
    expect(folder.kind).toBe('icloud');
    await expect(folder.list()).rejects.toMatchObject({ fault: 'refused' });
  });
} else {
  const picker = fileSystem.Directory.pickDirectoryAsync;
  const [home, work] = ['Home', 'Work'].map((name) => documents.addDocument(null, name, true));
  const choose = (app, choice, uri) => {
    picker.mockResolvedValue({ uri: `${uri}/` });
    return app.folderSource.chooser.choose(choice);
  };
  const opened = async ({ folderSource, host }) => [
    (await folderSource.current()).label,
    await host.workspaceId(),
  ];

  it('"Bring my notes" keeps the workspace and announces the folder', async () => {
    const app = launch();
    expect(await opened(app)).toEqual(['This device', 'main']);
    const moves = jest.fn();
    app.folderSource.onChange(moves);
    expect(await choose(app, 'bring', home)).toBe(true);
    expect(moves.mock.calls).toMatchObject([[{ kind: 'picked', id: home }]]);
    expect(await opened(launch())).toEqual(['Home', 'main']);
    expect(mockReload).not.toHaveBeenCalled();
  });

  it('"Open separately" restarts on a database of its own, and finds the first again', async () => {
    const app = launch();
    await choose(app, 'bring', home);
    await opened(app);
    await choose(app, 'separate', work);
    expect(mockReload).toHaveBeenCalledTimes(1);
    expect(await opened(app)).toEqual(['Home', 'main']);
    expect(await opened(launch())).toEqual(['Work', expect.not.stringMatching(/^main$/)]);

    await choose(launch(), 'separate', home);
    expect(await opened(launch())).toEqual(['Home', 'main']);
  });

  it('will not leave notes behind where they could not be opened again', async () => {
    const app = launch();
    await (await app.folderSource.current()).write('Plans.md', Uint8Array.of(97), null);
    await expect(choose(app, 'separate', work)).rejects.toThrow('only on this device');
    expect(await opened(launch())).toEqual(['This device', 'main']);
  });

  it('changes nothing when the picker is cancelled', async () => {
    picker.mockRejectedValue(nativeError('ERR_PICKER_CANCELLED'));
    expect(await launch().folderSource.chooser.choose('bring')).toBe(false);
    expect(mockSaved.size).toBe(0);
  });
}
