// Stubs of the native modules that the bundles look for. Only storage has any behaviour, and a method
// that is not listed does nothing.
import { randomFillSync, randomUUID } from 'node:crypto';
import { SAFE_AREA, WINDOW } from './fabric.js';

/** Gives `object` every method that it is asked for. */
export const withAnyMethod = (object = {}) =>
  new Proxy(object, {
    get(target, name) {
      if (name in target || typeof name === 'symbol' || ['then', '__esModule'].includes(name))
        return target[name];
      return (target[name] = name.endsWith('Async') ? async () => null : function () {});
    },
  });

/** Makes each module when it is first asked for. Those that match `absent` are not in a release build. */
function registryOf(absent, make) {
  const modules = new Map();
  function find(name) {
    if (typeof name !== 'string' || absent.test(name)) return undefined;
    if (!modules.has(name)) modules.set(name, withAnyMethod(make(name)));
    return modules.get(name);
  }
  return new Proxy({}, { get: (_, name) => find(name) });
}

function asyncStorageOn(items) {
  const reply = (callback, result) => setTimeout(callback, 0, null, result);
  return {
    getAllKeys: (done) => reply(done, [...items.keys()]),
    multiGet: (keys, done) =>
      reply(
        done,
        keys.map((key) => [key, items.get(key) ?? null]),
      ),
    multiSet: (pairs, done) =>
      reply(
        done,
        pairs.forEach(([key, text]) => items.set(key, text)),
      ),
    multiRemove: (keys, done) =>
      reply(
        done,
        keys.forEach((key) => items.delete(key)),
      ),
  };
}

/** React Native's own modules, and those of libraries that are built as they are. */
export function turboModules({ globals, inBundle, items, report }) {
  const constants = (values) => ({ getConstants: () => inBundle(values) });
  const installing = (name, proxy) => ({
    installTurboModule: () => Boolean((globals[name] = proxy)),
  });
  const modules = {
    AppState: {
      ...constants({ initialAppState: 'active' }),
      getCurrentAppState: (answer) => answer({ app_state: 'active' }),
    },
    Appearance: { getColorScheme: () => 'light' },
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    ExceptionsManager: { reportException: ({ message }) => report(message) },
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    // A list draws its rows only once it has a size.
    NativeDOMCxx: {
      measureLayout: (_view, _parent, _fail, answer) => answer(0, 0, WINDOW.width, 200),
      getBoundingClientRect: () => [0, 0, 0, 0],
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: globals.setTimeout,
      cancelIdleCallback: clearTimeout,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 35,
      osVersion: '18.0',
      interfaceIdiom: 'phone',
    }),
    ReanimatedModule: installing('__reanimatedModuleProxy', withAnyMethod()),
    RNCAsyncStorage: asyncStorageOn(items),
    RNCSafeAreaContext: constants({ initialWindowMetrics: SAFE_AREA }),
    RNPermissions: { canScheduleExactAlarms: async () => true },
    RNGestureHandlerModule: { install: () => true },
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: SAFE_AREA.insets.top }),
    WorkletsModule: installing(
      '__workletsModuleProxy',
      new Proxy({}, { get: () => () => inBundle({}) }),
    ),
  };
  return registryOf(
    /^(NativeReactNativeFeatureFlags|NativePerformance|PlatformLocalStorage|RNC_AsyncSQLite|UIManager$|EXDev|NativeUnimoduleProxy|ExponentConstants|(Native)?RNFB|RNGoogleSignin)/,
    (name) => ({ ...constants({}), ...modules[name] }),
  );
}

class EventEmitter {
  listeners = [];
  addListener(name, listener) {
    this.listeners.push({ name, listener });
    return { remove() {} };
  }
  removeListener() {}
  removeAllListeners() {}
  emit(event, ...given) {
    for (const { name, listener } of this.listeners) if (name === event) listener(...given);
  }
}

class FileSystemEntry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  write() {}
  move() {}
}

const EXPO_MODULES = {
  ExpoAsset: { downloadAsync: async (uri) => uri },
  ExpoCrypto: { getRandomValues: randomFillSync, randomUUID },
  ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
  ExpoFetchModule: { NativeResponse: class {}, NativeRequest: class {} },
  ExpoFontLoader: { getLoadedFonts: () => [] },
  ExpoLocalization: { getCalendars: () => [{ timeZone: 'Europe/Istanbul' }] },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  },
  ExpoNotificationPresenter: { getPresentedNotificationsAsync: async () => [] },
  ExpoTaskManager: { EVENT_NAME: 'TaskManager.executeTask' },
  ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
  ExponentConstants: { manifest: '{}', executionEnvironment: 'bare' },
  FileSystem: {
    documentDirectory: 'file:///documents/',
    cacheDirectory: 'file:///cache/',
    FileSystemFile: FileSystemEntry,
    FileSystemDirectory: FileSystemEntry,
  },
};

/** The global `expo` object, which expo-modules-core's native side installs. */
export const expoGlobal = () => ({
  EventEmitter,
  NativeModule: EventEmitter,
  SharedObject: EventEmitter,
  SharedRef: EventEmitter,
  uuidv4: randomUUID,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: registryOf(/^(ExpoGo|ExpoUpdates|EXDev|ExpoDev|NativeModulesProxy)/, (name) =>
    Object.assign(new EventEmitter(), EXPO_MODULES[name]),
  ),
});
