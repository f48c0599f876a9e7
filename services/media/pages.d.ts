// Metro resolves an imported page to an asset reference.
declare module '*.html' {
  const asset: number;
  export default asset;
}
