const CIRCLE_PATH = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Z';

// Outlines in the style of the app's Ionicons, inline because the icon font exceeds a page's size budget.
const ICON_PATHS = {
  lock: 'M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2Zm1 0V7a4 4 0 0 1 8 0v3m-4 4.5v2',
  time: `${CIRCLE_PATH}M12 7v5.5h4`,
  ban: `${CIRCLE_PATH}M5.7 5.7l12.6 12.6`,
  alert: `${CIRCLE_PATH}M12 7.5v5.5m0 3.5v.01`,
  check: `${CIRCLE_PATH}M8 12.5l2.8 2.8L16 9`,
  close: 'M6 6l12 12M18 6 6 18',
  previous: 'M15 5l-7 7 7 7',
  next: 'M9 5l7 7-7 7',
  person: 'M12 4a4 4 0 1 0 0 8 4 4 0 0 0 0-8ZM4 21c0-4 4-6 8-6s8 2 8 6',
  download: 'M12 4v11m-4-4 4 4 4-4M5 17v1a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2v-1',
  flag: 'M5 21V4c5-2 9 2.5 14 0v10c-5 2.5-9-2-14 0',
  video: 'M5 6h8a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3Zm11 5 6-4v10l-6-4',
};
export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}

export function Brand() {
  return (
    <span className="brand" translate="no">
      <span className="brand-mark" />
      Sidelight
    </span>
  );
}
