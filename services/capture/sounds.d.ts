// Metro resolves an imported sound to an asset reference.
declare module '*.wav' {
  const asset: number;
  export default asset;
}
