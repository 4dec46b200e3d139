// expo-camera, expo-image-picker's ImagePickerModule.kt, expo-web-browser's WebBrowserModule of each platform.
const { system, failure } = require('./index.js');

const getCamera = async () => system.permission('camera');
const requestCamera = () => system.request('camera').then(getCamera);

const camera = () => ({
  CameraView: 'CameraView',
  useCameraPermissions: require('expo').createPermissionHook({ getMethod: getCamera, requestMethod: requestCamera }),
});

const cancelled = { canceled: true, assets: null };

const imagePicker = {
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: requestCamera,
  async launchCameraAsync() {
    const needed = system.isAndroid && system.version < 29 ? ['storage', 'camera'] : ['camera'];
    if (system.isAndroid) for (const name of needed) await system.request(name);
    if (needed.some((name) => !system.permission(name).granted)) throw failure('ERR_USER_REJECTED_PERMISSIONS');
    return cancelled;
  },
  launchImageLibraryAsync: async () => cancelled,
};

const webBrowser = {
  // Android answers at once. iOS answers when the page closes.
  openBrowserAsync: (url, { createTask = true } = {}) =>
    new Promise((resolve) => {
      system.page = { url, isInOwnTask: !createTask, resolve };
      if (!system.isAndroid) return;
      system.setAppState('background');
      resolve({ type: 'opened' });
    }),
  dismissBrowser() {
    if (system.isAndroid) return undefined;
    if (!system.page) return Promise.reject(failure('ERR_WEB_BROWSER_NOT_OPEN'));
    system.page.resolve({ type: 'dismiss' });
    system.page = null;
    return Promise.resolve({ type: 'dismiss' });
  },
};

const audio = {
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ play: () => void system.sounds++, seekTo: async () => {} }),
};

module.exports = { camera, imagePicker, webBrowser, audio };
