/** Loads an ES module that copy-assets.ts put in /vendor/. Metro cannot bundle these, since they start workers. */
export function importVendorModule<Module>(fileName: string): Promise<Module> {
  const url = `/vendor/${fileName}`;
  return import(/* @metro-ignore */ url);
}
