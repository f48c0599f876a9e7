const ZERO_WIDTH_SPACE = '\u200B';

/** Returns `fileName` for display, with a line-break opportunity after each underscore. */
export const toWrappableName = (fileName: string) => fileName.replaceAll('_', `_${ZERO_WIDTH_SPACE}`);
