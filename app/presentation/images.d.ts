// Metro resolves an imported image to an asset reference.
declare module '*.webp' {
  const asset: number;
  export default asset;
}
