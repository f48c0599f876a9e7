// Stored paths are relative to the document directory, because iOS moves the app's container on update.

/** Holds one directory per project. Start-up removes each file in it that no row references. */
export const PROJECTS_DIRECTORY = 'projects';
/** Holds unfinished and short-lived files. Start-up empties it. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const getProjectDirectory = (projectId: string) => `${PROJECTS_DIRECTORY}/${projectId}`;

export const getProjectPath = (projectId: string, ...segments: string[]) =>
  [getProjectDirectory(projectId), ...segments].join('/');
