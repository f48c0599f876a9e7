export const settings = {
  section: { appearance: 'Appearance', phone: 'On this phone', about: 'About' },
  name: { title: 'Your name', hint: 'Used in file names, on covers and in your PDFs.', unset: 'Not set' },
  details: { title: 'Your details', subtitle: 'Contact, agency and measurements for PDFs' },
  theme: { title: 'Theme', system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Same as this phone' },
  models: { title: 'Language models', subtitle: 'For transcribing and translating subtitles' },
  version: 'Sidelight {{version}}',
  disclaimer: 'Sidelight gives no guarantee of a role, a job or representation.',
  storage: {
    title: 'Storage',
    free: '{{size}} free on this phone',
    takes: 'Takes',
    exports: 'Exports',
    other: 'Photos, PDFs and other files',
    byProject: 'By project',
    empty: 'Your projects use no space yet.',
    cleanUp: 'Remove exports of archived projects',
    cleanUpHint: 'Frees {{size}}. Your takes and edits stay, so you can export again.',
    cleanedUp: 'Exports removed',
  },
  privacy: {
    title: 'Privacy',
    stays: 'What stays on this phone',
    sent: 'What is sent, and when',
    projects: {
      title: 'Your projects',
      text: 'Briefs, scripts, takes, exports and PDFs. Nothing is uploaded automatically, and Sidelight collects no analytics.',
    },
    processing: {
      title: 'Reading, coaching and subtitles',
      text: 'They run on this phone. The coach measures only light, position and sound level, and never identifies you.',
    },
    backups: {
      title: 'No cloud backup',
      text: 'Projects are left out of your phone’s cloud backup. Only a Sidelight backup survives a lost phone.',
    },
    account: {
      title: 'With an account',
      text: 'Your email, subscription state, 18+ declaration and the store’s age signal.',
    },
    hosting: {
      title: 'Rooms and your hosted profile',
      text: 'Only the videos, photos and text that you choose. Exported files carry no location.',
    },
    dna: { title: 'Casting DNA', text: 'Your keywords and the requirements, as text, when you ask for ideas.' },
    mlKit: {
      title: 'Google ML Kit',
      text: 'This library reads text in photos, and translates on Android. It sends Google its own usage metrics, never your content.',
    },
  },
  licenses: { title: 'Open-source licences', website: 'Open the project’s page' },
};
