// Doubles of the Expo modules that src/services uses on phones, written from their native source.
import { createHash, randomFillSync, randomUUID } from 'node:crypto';

export const native = {};

export function resetNative() {
  Object.assign(native, {
    /** What is in AsyncStorage but the journal, for which each test brings a storage of its own. */
    items: new Map(),
    files: new Map(),
    folders: new Set(),
    shared: [],
    closeShareSheet: null,
    /** What the user picks next: a file's text, an error, or null to cancel. */
    toPick: null,
    timeZone: 'UTC',
    haptics: [],
    datePicker: null,
    networkListeners: new Set(),
    /** File operations left until the process is killed. */
    stepsLeft: Infinity,
  });
}

function step() {
  if (native.stepsLeft-- <= 0) throw new Error('killed');
}

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

class Directory extends Path {
  get exists() {
    return native.folders.has(this.uri);
  }
  create() {
    if (this.exists) throw new Error('The directory already exists.');
    native.folders.add(this.uri);
  }
  delete() {
    if (!native.folders.delete(this.uri)) throw new Error('No such directory.');
    for (const uri of native.files.keys())
      if (uri.startsWith(`${this.uri}/`)) native.files.delete(uri);
  }
}

class File extends Path {
  get exists() {
    return native.files.has(this.uri);
  }
  get size() {
    return native.files.get(this.uri)?.length ?? 0;
  }
  async text() {
    if (!this.exists) throw new Error('No such file.');
    return native.files.get(this.uri);
  }
  /** Not atomic on either platform. */
  write(text) {
    step();
    native.files.set(this.uri, text.slice(0, text.length / 2));
    step();
    native.files.set(this.uri, text);
  }
  /** It deletes the target first, and refuses one that exists without `overwrite`. */
  async move(target, { overwrite } = {}) {
    if (target.exists && !overwrite) throw new Error('The destination already exists.');
    step();
    native.files.delete(target.uri);
    step();
    native.files.set(target.uri, native.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    if (!native.files.delete(this.uri)) throw new Error('No such file.');
  }
}

export const asyncStorage = {
  getAllKeys: async () => [...native.items.keys()],
  setItem: async (key, text) => void native.items.set(key, text),
  multiRemove: async (keys) => keys.forEach((key) => native.items.delete(key)),
};

export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};

export const sharing = {
  /** Resolves when the sheet closes, with no word on what the user did. */
  async shareAsync(uri, options) {
    if (native.closeShareSheet) throw new Error('Another share request is being processed now.');
    native.shared.push({ uri, text: await new File(uri).text(), ...options });
    await new Promise((resolve) => (native.closeShareSheet = resolve));
    native.closeShareSheet = null;
  },
};

/** It writes a file with a random name in the cache. */
export const print = {
  async printToFileAsync({ html, width, height }) {
    const file = new File('file:///cache/Print/7f3a.pdf');
    file.write(`%PDF ${width}×${height} ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  },
};

export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (native.toPick instanceof Error) throw native.toPick;
    if (native.toPick === null) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/picked';
    if (copyToCacheDirectory) native.files.set(uri, native.toPick);
    return { canceled: false, assets: [{ uri, name: 'picked' }] };
  },
};

/** Android opens a dialog by a call, and iOS draws a view. Both answer through `onValueChange`. */
const showPicker = (props) => void (native.datePicker = props);
export const datePicker = {
  __esModule: true,
  default: showPicker,
  DateTimePickerAndroid: { open: showPicker },
};

/** The last day that Android's picker offers: `Common.maxDateWithTimeZone` ends the limit's day in the zone
 * that it is given, and the widget reads that instant in the phone's. */
export function lastDayOffered({ maximumDate, timeZoneName = native.timeZone }) {
  const dayIn = (timeZone, date) => new Date(date).toLocaleDateString('sv', { timeZone });
  let end = maximumDate.getTime();
  while (dayIn(timeZoneName, end + 60_000) === dayIn(timeZoneName, maximumDate)) end += 60_000;
  return dayIn(native.timeZone, end);
}

export const crypto = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('hex'),
  getRandomValues: randomFillSync,
  randomUUID,
};

export const network = {
  addNetworkStateListener(listener) {
    native.networkListeners.add(listener);
    return { remove: () => native.networkListeners.delete(listener) };
  },
};

export const localization = { getCalendars: () => [{ timeZone: native.timeZone }] };

export const haptics = {
  AndroidHaptics: { Clock_Tick: 'clock-tick' },
  performAndroidHapticsAsync: async (effect) => void native.haptics.push(effect),
  selectionAsync: async () => void native.haptics.push('selection'),
};

resetNative();
