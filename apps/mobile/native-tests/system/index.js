// One phone, as its native modules' source describes it. It outlives the app's process, so it is kept in a global.
const isAndroid = process.env.EXPO_OS === 'android';

function createSystem() {
  const listeners = new Set();
  const system = {
    isAndroid,
    /** Android's API level. */
    version: 34,
    /** What the user does with the next dialog: `allow`, `refuse`, or for location `approximate`. */
    answers: { notifications: 'allow', location: 'allow', camera: 'allow', storage: 'allow' },
    /** By permission: `{ answer, refusals }`. One that was never asked for is absent. */
    permissions: {},
    /** The names of the permissions requested, and of those that the user was shown a dialog for. */
    requests: [],
    dialogs: [],
    isLocationOn: true,
    position: { latitude: 55.77, longitude: 49.09, accuracy: 8 },
    /** Location tasks that the system runs, and those that the living process has defined. */
    runningTasks: new Map(),
    definedTasks: new Map(),
    allowsExactAlarms: false,
    channels: new Set(),
    scheduled: new Map(),
    /** The page that covers the app. */
    page: null,
    /** By address: a database, or any other content. */
    files: new Map(),
    /** Those that the app made, by address: `{ isBackedUp }`. */
    folders: new Map(),
    /** `modules/phone-system`: `working`, `missing` or `failing`. */
    ownModule: 'working',
    /** The process dies after this many more moves of a file. */
    movesUntilKilled: Infinity,
    settings: new Map(),
    keychain: new Map(),
    isLocked: false,
    sounds: 0,
    launch: 1,

    appState: {
      currentState: 'active',
      addEventListener: (event, listener) => system.listen(event, listener),
    },
    listen(event, listener) {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit(event, value) {
      for (const entry of [...listeners]) if (entry.event === event) entry.listener(value);
    },
    setAppState(state) {
      system.appState.currentState = state;
      system.emit('change', state);
    },
    leaveAndReturn() {
      system.setAppState('background');
      system.setAppState('active');
    },
    /** The app's main activity is `singleTask`, so a link to it clears what lies over it in its own task. */
    openLink(url) {
      if (isAndroid && system.page?.isInOwnTask) system.page = null;
      if (isAndroid) system.setAppState('active');
      system.emit('url', { url });
    },
    killProcess() {
      system.launch += 1;
      listeners.clear();
      system.definedTasks.clear();
      system.appState.currentState = 'background';
    },

    /** expo-modules-core's PermissionsService.kt. iOS asks once; Android stops after two refusals. */
    permission(name) {
      const { answer, refusals = 0 } = system.permissions[name] ?? {};
      const status = answer === undefined ? 'undetermined' : answer === 'refuse' ? 'denied' : 'granted';
      const canAskAgain = status !== 'denied' || (isAndroid && refusals < 2);
      return { status, granted: status === 'granted', canAskAgain, expires: 'never' };
    },
    async request(name) {
      system.requests.push(name);
      const { answer, refusals = 0 } = system.permissions[name] ?? {};
      if (answer === 'allow') return;
      const isOnScreen = system.appState.currentState === 'active';
      const hasDialog = isOnScreen && (isAndroid ? refusals < 2 : answer === undefined);
      if (hasDialog) {
        system.dialogs.push(name);
        const next = system.answers[name];
        system.permissions[name] = { answer: next, refusals: refusals + Number(next === 'refuse') };
      } else if (isAndroid && !isOnScreen) {
        // With no activity the service refuses by itself, and records that as "don't ask again".
        system.permissions[name] = { answer: 'refuse', refusals: 2 };
      }
      // Android pauses the app for a request even when it shows nothing.
      if (isOnScreen && (hasDialog || isAndroid)) {
        await new Promise((resolve) => setTimeout(resolve));
        system.leaveAndReturn();
      }
    },
  };
  return system;
}

globalThis.system ??= createSystem();

module.exports = {
  system: globalThis.system,
  failure: (code) => Object.assign(new Error(code), { code }),
};
