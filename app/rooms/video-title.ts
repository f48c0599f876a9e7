/** Returns the name of a video's version, such as "Scene 1 · 16:9". */
export const formatVideoTitle = ({ label, ratio }: { label: string; ratio: string }) =>
  label ? `${label}\u00a0· ${ratio}` : ratio;
