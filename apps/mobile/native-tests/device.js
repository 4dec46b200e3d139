// Stands in for the native modules. Everything above them, the phone's side of each twin included, is the real code.

// The renderer's complaints fail the test. Not the one about act(): a real server answers when it likes.
const complaints = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  const complaint = require('node:util')
    .format(...parts.map(String))
    .slice(0, 500);
  if (!complaint.includes('act(')) complaints.push(complaint);
});
afterEach(() => expect([...new Set(complaints)]).toEqual([]));

// The preset swaps the network for inert stubs, and these tests talk to a real server.
Object.assign(globalThis, globalThis.nodeNetwork);

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = new (await require('sql.js/dist/sql-wasm-inline.js')()).Database();
    return {
      prepareAsync: async (sql) => ({
        async executeForRawResultAsync(params) {
          const rows = database.exec(sql, params)[0]?.values ?? [];
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {},
      }),
    };
  },
}));

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    Storage: { getItemSync: (key) => values.get(key) ?? null, setItemSync: (key, value) => values.set(key, value) },
  };
});

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ play() {}, seekTo: async () => {}, remove() {} }),
}));

jest.mock('expo-camera', () => {
  const permission = { status: 'granted', granted: true, canAskAgain: true };
  const answer = async () => permission;
  return {
    CameraView: 'CameraView',
    Camera: { getCameraPermissionsAsync: answer, requestCameraPermissionsAsync: answer },
    useCameraPermissions: () => [permission, answer, answer],
  };
});

jest.mock('@maplibre/maplibre-react-native', () =>
  Object.fromEntries(['Map', 'Camera', 'Marker', 'GeoJSONSource', 'Layer'].map((name) => [name, name])),
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-notifications', () => ({
  PermissionStatus: {},
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `ExpoPushToken[${projectId}]` }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-location', () => {
  const running = new Set();
  return {
    Accuracy: {},
    ActivityType: {},
    requestForegroundPermissionsAsync: async () => ({ granted: true }),
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: async () => ({ coords: { latitude: 55.77, longitude: 49.09 } }),
    startLocationUpdatesAsync: async (task) => void running.add(task),
    stopLocationUpdatesAsync: async (task) => void running.delete(task),
    hasStartedLocationUpdatesAsync: async (task) => running.has(task),
  };
});

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock.js'));

// Nothing is laid out here, and a list of no size draws no rows. FlashList's own jestSetup is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(120),
  };
});

// `require.context` is Metro's own.
jest.mock('../src/shell/feature-refusals.ts', () => {
  const features = require('node:path').join(__dirname, '../src/features');
  for (const name of require('node:fs').readdirSync(features, { recursive: true })) {
    if (/\brefusals\.ts$/.test(name)) require(`${features}/${name}`);
  }
});
