export const profilePage = {
  skills: 'Skills',
  photos: 'Photos',
  photo: 'Photo {{number}} of {{total}}',
  previous: 'Previous',
  next: 'Next',
  unavailable: 'This profile is unavailable',
  unavailableHint: 'It may have been hidden or removed. Ask the performer about it.',
};
