// The settings that Expo writes into a build.
declare const process: {
  env: { NODE_ENV: string; [name: `EXPO_PUBLIC_${string}`]: string | undefined };
};

// Metro's way to bundle every file that matches a pattern.
interface NodeRequire {
  context(folder: string, deep: boolean, pattern: RegExp): (file: string) => any;
}
