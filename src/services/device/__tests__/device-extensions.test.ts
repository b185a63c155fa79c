import { openTestStore, type TestStore } from '@dev/testing/test-store';
import { addAppIntentListener } from 'expo-app-intents';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import { addTask } from '@/domain/tasks/__tests__/task-fixture';
import {
  ACCOUNT_ID,
  buildCommand,
  buildWeightCommand,
  FORMATTERS,
} from '@/extensions/__tests__/command-fixture';
import '@/i18n';
import type { Extensions } from '@/services/extensions';
import { clearSnapshot, startExtensions } from '@/state/extensions';

import { appIntents } from '../app-intents';
import { appleWatch } from '../apple-watch';
import { deviceExtensions } from '../device-extensions';

jest.mock('expo-app-intents', () => ({
  addAppIntentListener: jest.fn(() => ({ remove: () => {} })),
  clearPendingInvocationsAsync: jest.fn(),
  setEntityCatalogAsync: jest.fn(),
}));

let store: TestStore;
let taskId: string;
let stop: () => void;

async function start(extensions: Extensions) {
  stop = startExtensions(extensions, { accountId: ACCOUNT_ID, store }, FORMATTERS);
  await jest.runOnlyPendingTimersAsync();
}

function getWatchContext() {
  const [{ snapshot, receipts = '[]' }] = (updateApplicationContext as jest.Mock).mock.lastCall;
  return { snapshot: JSON.parse(snapshot), receipts: JSON.parse(receipts) };
}

beforeEach(async () => {
  jest.clearAllMocks();
  store = await openTestStore('2027-05-09T12:00');
  jest.useFakeTimers({ now: store.getNow() });
  taskId = await addTask(store);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

describe('the watch', () => {
  beforeEach(() => start(appleWatch));

  test('several changes in a row publish one snapshot', async () => {
    jest.mocked(updateApplicationContext).mockClear();
    await store.addAnimal();
    await store.addAnimal();
    await jest.runOnlyPendingTimersAsync();
    expect(updateApplicationContext).toHaveBeenCalledTimes(1);
  });

  test('a receipt arrives with the snapshot that has the task closed', async () => {
    const command = buildCommand({ type: 'completeTask', taskId });
    const calls = (watchEvents.addListener as jest.Mock).mock.calls;
    const [, sendMessage] = calls.find(([eventName]) => eventName === 'message');

    sendMessage({ commands: [command] });
    await jest.advanceTimersByTimeAsync(0);

    expect(getWatchContext()).toMatchObject({
      snapshot: { tasks: [] },
      receipts: [{ commandId: JSON.parse(command).id, rejectionReason: null }],
    });
  });

  test('signing out clears the snapshot, also with a change waiting', async () => {
    await store.addAnimal();
    stop();
    clearSnapshot(appleWatch);
    await jest.runOnlyPendingTimersAsync();
    expect(getWatchContext().snapshot).toMatchObject({ accountId: null, tasks: [], animals: [] });
  });
});

describe('a command file of an intent', () => {
  const directory = new Directory(Paths.document, 'commands');
  const loadWeights = () => store.database.selectFrom('weight').selectAll().execute();

  async function writeCommand() {
    directory.create({ idempotent: true });
    await new File(directory, 'command.json').write(buildWeightCommand(await store.addAnimal()));
  }

  test('is applied and deleted at launch', async () => {
    await writeCommand();
    await start(appIntents);
    expect(await loadWeights()).toHaveLength(1);
    expect(directory.list()).toEqual([]);
  });

  test('is applied at once while the app runs', async () => {
    await start(appIntents);
    await writeCommand();
    (addAppIntentListener as jest.Mock).mock.lastCall[0]();
    await jest.advanceTimersByTimeAsync(0);
    expect(await loadWeights()).toHaveLength(1);
  });
});

describe('the widget layout', () => {
  const isIos = Platform.OS === 'ios';
  const { dueTodayWidget } = jest.requireActual(`@/extensions/widgets/${Platform.OS}-widgets`);
  const uiPackage = isIos ? '@expo/ui/swift-ui' : '@expo/ui/jetpack-compose';

  /** Evaluates the layout's source with only the globals that the widget runtime has. */
  function renderWidget(colorScheme: string): string {
    const createElement = (_type: unknown, props: object) => props;
    const globals = {
      ...jest.requireActual(uiPackage),
      ...jest.requireActual(`${uiPackage}/modifiers`),
      _jsx: createElement,
      _jsxs: createElement,
      _jsxDEV: createElement,
      _jsxFileName: '',
    };
    const createLayout = new Function(...Object.keys(globals), `return ${dueTodayWidget.layout}`);
    const props = isIos
      ? dueTodayWidget.updateTimeline.mock.lastCall[0].findLast(
          (entry: { date: Date }) => entry.date <= new Date(),
        ).props
      : dueTodayWidget.updateSnapshot.mock.lastCall[0];
    const environment = { colorScheme, widgetFamily: 'systemMedium' };
    return JSON.stringify(createLayout(...Object.values(globals))(props, environment));
  }

  beforeEach(() => start(deviceExtensions));

  test('shows the next task', () => {
    expect(renderWidget('light')).toContain('Change water');
  });

  test('uses the dark background in dark mode', () => {
    expect(renderWidget('dark')).toContain('#10130E');
  });

  test('shows the task as overdue after midnight, without a new snapshot', () => {
    jest.setSystemTime(new Date('2027-05-10T00:01'));
    expect(renderWidget('light')).toContain('1 overdue');
  });
});
