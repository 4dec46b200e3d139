// expo-location: LocationModule.kt and .swift, and the LocationTaskConsumer of each. expo-task-manager: TaskManager.ts.
const { system, failure } = require('./index.js');

// Each process loads this file anew. A killed one's callbacks go on in a test, and must not reach the system.
const { launch } = system;

const isApproximate = () => system.permissions.location?.answer === 'approximate';

async function getPermission() {
  // An iPhone with location off reports every app as denied.
  if (!system.isAndroid && !system.isLocationOn) return { status: 'denied', granted: false, canAskAgain: false };
  const permission = system.permission('location');
  if (!system.isAndroid) return { ...permission, ios: { accuracy: isApproximate() ? 'reduced' : 'full' } };
  return { ...permission, android: { accuracy: !permission.granted ? 'none' : isApproximate() ? 'coarse' : 'fine' } };
}

function fixAt({ age = 0, ...position }) {
  // Where the course isn't known iOS gives -1, and Android 0 with no speed.
  const unknown = system.isAndroid ? 0 : -1;
  const coords = { accuracy: 8, heading: unknown, speed: unknown, ...position };
  if (isApproximate()) Object.assign(coords, { latitude: coords.latitude + 0.015, accuracy: 2000 });
  return { coords, timestamp: Date.now() - age };
}

async function requirePermission() {
  if (!(await getPermission()).granted) throw failure('ERR_LOCATION_UNAUTHORIZED');
}

/** The user declines Android's offer to switch location on. */
async function offerToSwitchOn() {
  system.dialogs.push('switch location on');
  system.leaveAndReturn();
  throw failure('ERR_LOCATION_SETTINGS_UNSATISFIED');
}

const location = {
  Accuracy: { High: 4 },
  ActivityType: { OtherNavigation: 4 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  getForegroundPermissionsAsync: getPermission,
  async requestForegroundPermissionsAsync() {
    if (system.isAndroid || system.isLocationOn) await system.request('location');
    return getPermission();
  },
  hasServicesEnabledAsync: async () => system.isLocationOn,
  enableNetworkProviderAsync: offerToSwitchOn,
  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    await requirePermission();
    if (system.isLocationOn) return fixAt(system.position);
    if (mayShowUserSettingsDialog) await offerToSwitchOn();
    throw failure('ERR_CURRENT_LOCATION_IS_UNAVAILABLE');
  },
  // Android starts the service, with its notice, even with location off.
  async startLocationUpdatesAsync(task, options) {
    await requirePermission();
    if (system.isAndroid && system.appState.currentState !== 'active') {
      throw failure('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
    }
    system.runningTasks.set(task, options);
  },
  async stopLocationUpdatesAsync(task) {
    if (launch !== system.launch) return;
    if (!system.runningTasks.delete(task)) throw failure('E_TASK_NOT_FOUND');
  },
  hasStartedLocationUpdatesAsync: async (task) => system.runningTasks.has(task),
};

const taskManager = { defineTask: (name, run) => system.definedTasks.set(name, run) };

/** Hands a fix to each running task. One that the process hasn't defined is dropped for good. */
async function deliverFix(position) {
  for (const name of system.isLocationOn ? [...system.runningTasks.keys()] : []) {
    const run = system.definedTasks.get(name);
    if (run) await run({ data: { locations: [fixAt(position)] }, error: null });
    else system.runningTasks.delete(name);
  }
}

module.exports = { location, taskManager, deliverFix };
