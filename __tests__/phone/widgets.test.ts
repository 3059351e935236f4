import { runInNewContext } from 'node:vm';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { registerWidgets, showOnWidgets } from '../../src/components/widgets';
import { todaySnapshots } from '../../src/domain/widgets/todaySnapshot';
import { iosWidget } from '../support/standIns/widgets';

jest.mock('expo-widgets', () => require('../support/standIns/widgets'));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const task = (id, dueDate) => ({ id, text: id, dueDate, done: false, noteId: 'n', lineIndex: 0 });
const source = {
  tasks: [task('Primer', '2027-01-06'), task('Plumber', '2027-01-07')],
  habits: [],
  isChecked: () => false,
};

/** Runs the layout as iOS does: from its source text, with only SwiftUI's parts in scope. */
async function drawOnIos(now) {
  const { props } = iosWidget.timeline.findLast(({ date }) => date <= now) ?? { props: {} };
  const element = (type, attributes) => ({ type, ...attributes });
  const scope = {
    ...require('@expo/ui/swift-ui/modifiers'),
    ...Object.fromEntries(
      ['HStack', 'Image', 'Link', 'Spacer', 'Text', 'VStack'].map((name) => [name, name]),
    ),
    ...{ _jsx: element, _jsxs: element, _jsxDEV: element, _jsxFileName: '' },
  };
  return JSON.stringify(
    runInNewContext(`(${iosWidget.layout})`, scope)(props, { widgetFamily: 'systemMedium' }),
  );
}

/** Runs the background task that Android starts, and the library's own check of the result. */
async function drawOnAndroid(now) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now.getTime());
  const renderWidget = jest.fn();
  await registerWidgetTaskHandler.mock.calls[0][0]({ widgetInfo: { height: 200 }, renderWidget });
  clock.mockRestore();
  const [[{ light, dark }]] = renderWidget.mock.calls;
  expect(buildWidgetTree(dark)).not.toEqual(buildWidgetTree(light));
  return JSON.stringify(buildWidgetTree(light));
}

const draw = Platform.OS === 'ios' ? drawOnIos : drawOnAndroid;
const linksIn = (drawn) => drawn.match(/noteshabits:[^"]*/g);

it('draws before it has data, then each day from midnight on, and never a day that has passed', async () => {
  registerWidgets();
  expect(await draw(new Date(2027, 0, 6))).toContain('Today');

  await showOnWidgets(todaySnapshots(source, '2027-01-06'));
  expect(iosWidget.name || requestWidgetUpdate.mock.calls[0][0].widgetName).toBe('TodayWidget');

  const evening = await draw(new Date(2027, 0, 6, 23, 59, 59));
  expect(evening).toContain('Wed 6 Jan');
  expect(linksIn(evening)).toEqual(['noteshabits://today', 'noteshabits://open-task?id=Primer']);

  const midnight = await draw(new Date(2027, 0, 7));
  expect(midnight).toMatch(/Thu 7 Jan.*Plumber, due today.*Primer, overdue/);

  expect(await draw(new Date(2027, 0, 20))).toContain('Open the app to update');
});
