// AsyncStorage 2.2.0 as its native source has it, failures included. `disk` outlives a restart, and
// each call of a maker is one launch of the process.

const INLINE_LIMIT = 1024;

export const emptyDisk = () => ({ database: new Map(), manifest: '{}', files: new Map() });

/** ReactDatabaseSupplier.java: after one failed open it deletes the database and opens a new one. */
export function androidStore(disk, { openFails = false } = {}) {
  if (openFails) disk.database = new Map();
  return {
    getAllKeys: async () => [...disk.database.keys()],
    multiGet: async (keys) => keys.map((key) => [key, disk.database.get(key) ?? null]),
    getItem: async (key) => disk.database.get(key) ?? null,
    setItem: async (key, text) => void disk.database.set(key, text),
    multiRemove: async (keys) => keys.forEach((key) => disk.database.delete(key)),
  };
}

/** RNCAsyncStorage.mm: short values live in one manifest, and long ones in files that it lists. */
export function iosStore(disk) {
  let manifest;
  try {
    manifest = JSON.parse(disk.manifest);
  } catch {
    manifest = {};
  }
  const cache = new Map();
  const failures = { readOf: null, manifestWrites: false };

  function read(key) {
    if (manifest[key] !== null) return manifest[key] ?? null;
    if (cache.has(key)) return cache.get(key);
    if (failures.readOf === key) {
      failures.readOf = null;
      delete manifest[key];
      throw new Error('Failed to read storage file.');
    }
    return disk.files.get(key);
  }

  return {
    failures,
    getAllKeys: async () => Object.keys(manifest),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    getItem: async (key) => read(key),
    async setItem(key, text) {
      const isInline = text.length <= INLINE_LIMIT;
      if (!isInline) {
        disk.files.set(key, text);
        cache.set(key, text);
        if (manifest[key] === null) return;
      }
      manifest[key] = isInline ? text : null;
      if (failures.manifestWrites) throw new Error('Failed to write manifest file.');
      disk.manifest = JSON.stringify(manifest);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        delete manifest[key];
        disk.files.delete(key);
        cache.delete(key);
      }
      disk.manifest = JSON.stringify(manifest);
    },
  };
}
