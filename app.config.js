// Only a development build needs the network, to reach the dev server.
export default function configure({ config }) {
  if (process.env.APP_VARIANT === 'production') {
    const blockedPermissions = [
      ...config.android.blockedPermissions,
      'android.permission.INTERNET',
    ];
    return { ...config, android: { ...config.android, blockedPermissions } };
  }
  return config;
}
