// Starts a phone's JavaScript bundle in a context of its own, as React Native's host does.
import { readFileSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { globSync } from 'tinyglobby';
import { createFabric } from './fabric.js';
import { expoGlobal, turboModules, withAnyMethod } from './nativeModules.js';

const LOG_LEVEL_ERROR = 3;
const PATIENCE_MS = 20_000;

/** React Native says this of each native feature flag, and then takes its default. */
const OF_THE_STUBS = /Could not access feature flag/;

/**
 * @param {'android' | 'ios'} platform
 * @param {Map<string, string>} items What AsyncStorage holds.
 * @param {{ isHeadless?: boolean, onCommit?: () => void }} [options] For a background task, no screen is drawn.
 */
export function launchBundle(platform, items, { isHeadless, onCommit } = {}) {
  const [file] = globSync(`dist-phones/_expo/static/js/${platform}/*.js`);
  const errors = [];
  const report = (error) => OF_THE_STUBS.test(error) || errors.push(String(error?.stack ?? error));
  let isRunning = true;

  const guarded =
    (task) =>
    (...given) => {
      try {
        if (isRunning) task(...given);
      } catch (error) {
        report(error);
      }
    };
  const callableModules = {};
  const globals = createContext({
    setTimeout: (task, ms, ...given) => setTimeout(guarded(task), ms, ...given).unref(),
    setInterval: (task, ms) => setInterval(guarded(task), ms).unref(),
    requestAnimationFrame: (task) => globals.setTimeout(() => task(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    TextEncoder,
    atob,
    btoa,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message, level) => level >= LOG_LEVEL_ERROR && report(message),
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$registerCallableModule: (name, make) => (callableModules[name] = make),
    __nativeComponentRegistry__hasComponent: () => true,
    expo: expoGlobal(),
  });
  const { parse } = runInContext('JSON', globals);
  /** Some libraries take only plain objects of their own realm. */
  const inBundle = (value) => parse(JSON.stringify(value));
  const fabric = createFabric(() => inBundle({}), onCommit);
  globals.nativeFabricUIManager = withAnyMethod(fabric.manager);
  globals.nativeModuleProxy = turboModules({ globals, inBundle, items, report });

  // Metro's runtime sets `__d`, which then defines each module.
  const evaluated = [];
  let define;
  Object.defineProperty(globals, '__d', {
    set: (given) => (define = given),
    get: () => (factory, id, dependencies) =>
      define((...given) => (evaluated.push(id), factory(...given)), id, dependencies),
  });

  guarded(() => {
    runInContext(readFileSync(file, 'utf8'), globals, { filename: `${platform}.js` });
    if (!isHeadless)
      globals.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  })();

  const faults = () => [
    ...errors,
    ...[...fabric.strayTexts].map((text) => `Outside Text: "${text}"`),
  ];

  return {
    ...fabric,
    faults,
    /** The ids of the modules that have run. */
    evaluated,
    openLink: (url) => callableModules.RCTDeviceEventEmitter().emit('url', { url }),
    runTask(taskName, data) {
      const { ExpoTaskManager } = globals.expo.modules;
      const event = inBundle({ data, executionInfo: { taskName, eventId: '1' } });
      return new Promise((resolve) => {
        ExpoTaskManager.notifyTaskFinishedAsync = async () => resolve();
        ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, event);
      });
    },
    kill: () => (isRunning = false),

    /** Resolves with the first truthy result of `look`, and rejects at the app's first fault. */
    async until(wanted, look) {
      for (const start = Date.now(); Date.now() - start < PATIENCE_MS; await pause(10)) {
        if (faults().length > 0) throw new Error(`Before ${wanted}:\n${faults().join('\n')}`);
        const found = look();
        if (found) return found;
      }
      throw new Error(`Waited in vain for ${wanted}.`);
    },
  };
}
