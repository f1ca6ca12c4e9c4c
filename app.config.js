import configPlugins from 'expo/config-plugins.js';

// Android caps AsyncStorage at 6 MB, which a lifetime's journal and SQLite's own overhead can reach.
const STORAGE_CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

export default function configure({ config }) {
  return configPlugins.withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== STORAGE_CAP.key);
    return { ...gradle, modResults: [...others, STORAGE_CAP] };
  });
}
