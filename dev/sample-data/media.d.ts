// Metro resolves an imported media file to an asset reference.
declare module '*.mp4' {
  const asset: number;
  export default asset;
}

declare module '*.jpg' {
  const asset: number;
  export default asset;
}
