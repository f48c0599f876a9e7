export { NextStepButton } from './next-step-button';
export { ProjectMenu } from './project-menu';
export { ProjectsTab } from './projects-tab';
