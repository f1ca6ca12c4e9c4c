// The settings that Expo writes into a build.
declare const process: {
  env: { NODE_ENV: string; [name: `EXPO_PUBLIC_${string}`]: string | undefined };
};

declare module '*.css';
