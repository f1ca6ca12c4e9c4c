declare module '*.ttf' {
  const asset: number;
  export = asset;
}
