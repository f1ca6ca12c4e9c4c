// Expo writes these into the bundle.
declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };
declare module '*.css';
