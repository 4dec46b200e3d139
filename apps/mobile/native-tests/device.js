// Stands in for the native modules. Everything above them, the phone's side of each twin included, is the real code.

// The renderer's complaints fail the test. Not the one about act(): a real server answers when it likes.
const complaints = [];
jest.spyOn(console, 'error').mockImplementation((...parts) => {
  const complaint = require('node:util')
    .format(...parts.map(String))
    .slice(0, 500);
  if (!complaint.includes('act(')) complaints.push(complaint);
});
afterEach(() => expect([...new Set(complaints.splice(0))]).toEqual([]));

// The preset swaps the network for inert stubs, and these tests talk to a real server.
Object.assign(globalThis, globalThis.nodeNetwork);

// Node has these and Hermes doesn't.
delete Array.prototype.toSorted;
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete globalThis.crypto;

jest.mock('expo-sqlite', () => require('./system/storage.js').sqlite);
jest.mock('expo-sqlite/kv-store', () => require('./system/storage.js').keyValues);
jest.mock('expo-file-system', () => require('./system/storage.js').fileSystem);
jest.mock('expo-secure-store', () => require('./system/storage.js').secureStore);
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireOptionalNativeModule = (name) =>
    name === 'PhoneSystem' ? require('./system/storage.js').phoneSystem() : expo.requireOptionalNativeModule(name);
  return Object.setPrototypeOf({ requireOptionalNativeModule }, expo);
});
jest.mock('expo-location', () => require('./system/location.js').location);
jest.mock('expo-task-manager', () => require('./system/location.js').taskManager);
jest.mock('expo-notifications', () => require('./system/notifications.js'));
jest.mock('expo-camera', () => require('./system/media.js').camera());
jest.mock('expo-image-picker', () => require('./system/media.js').imagePicker);
jest.mock('expo-web-browser', () => require('./system/media.js').webBrowser);
jest.mock('expo-audio', () => require('./system/media.js').audio);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./system/index.js').system.appState,
}));
const { Linking } = require('react-native');
Linking.addEventListener.mockImplementation(require('./system/index.js').system.listen);
Linking.sendIntent.mockResolvedValue();

// It would register the root component, which the tests render by themselves.
jest.mock('expo-router/entry', () => ({}));

jest.mock('@maplibre/maplibre-react-native', () =>
  Object.fromEntries(['Map', 'Camera', 'Marker', 'GeoJSONSource', 'Layer'].map((name) => [name, name])),
);

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  getRandomValues: require('node:crypto').randomFillSync,
}));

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
