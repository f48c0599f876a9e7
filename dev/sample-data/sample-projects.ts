import { addDays, format } from 'date-fns';

import type { ChecklistTopic, Requirements, TakeKind } from '@/lib/requirements/requirements';

import type { SampleClipName } from './sample-clips';

export interface SampleProject {
  /** Fixed, so that tests can open the project and a second load replaces it. */
  id: string;
  title: string;
  role: string;
  sharedAt?: Date;
  archivedAt?: Date;
  briefText: string;
  requirements: Partial<Requirements>;
  checklist: [topic: ChecklistTopic, label: string][];
  script: [speaker: string, text: string][];
  takes: { clip: SampleClipName; label: string; kind?: TakeKind; preferred?: boolean; isExported?: boolean }[];
}

export function createSampleProjects(now: Date): SampleProject[] {
  const describeDay = (dayCount: number) => format(addDays(now, dayCount), 'EEEE d MMMM');
  const createDeadline = (dayCount: number, time: string | null = null) => ({
    date: format(addDays(now, dayCount), 'yyyy-MM-dd'),
    time,
    utcOffsetMinutes: null,
  });
  return [
    {
      id: 'night-ferry',
      title: 'Night Ferry',
      role: 'Mara',
      briefText: `Project: Night Ferry\nRole: MARA\n\nPlease tape the attached scene. Shoot landscape, head and shoulders, against a plain wall. Two minutes at most, under 100 MB. Add a slate with your name, height and location. Name the file Lastname_Firstname_MARA.\n\nTapes are due ${describeDay(1)}, 5pm.\nCallbacks are on ${describeDay(8)}.`,
      requirements: {
        deadline: createDeadline(1, '17:00'),
        framing: 'mediumCloseUp',
        maxFileMB: 100,
        maxDurationSec: 120,
        ratios: ['16:9'],
        fileNameRule: 'Lastname_Firstname_MARA',
      },
      checklist: [
        ['slate', 'Slate: name, height, location'],
        ['plainBackground', 'Plain background'],
      ],
      script: [
        ['MARA', 'You kept the ticket.'],
        ['JONAH', 'I keep everything. You used to like that about me.'],
        ['MARA', 'I used to like the boat, too. Then I found out where it goes.'],
        ['JONAH', 'It turns round in ten minutes.'],
        ['MARA', 'So go.'],
      ],
      takes: [
        { clip: 'slate', label: 'Slate 1', kind: 'slate' },
        { clip: 'secondScene', label: 'Take 1' },
        { clip: 'firstScene', label: 'Take 2', preferred: true },
      ],
    },
    {
      id: 'oat-milk',
      title: 'Oat milk campaign',
      role: 'Barista',
      briefText: `Oat milk campaign\nWe need one vertical video, 30 seconds max, under 50 MB, by ${describeDay(9)}.`,
      requirements: { deadline: createDeadline(9), maxFileMB: 50, maxDurationSec: 30, ratios: ['9:16'] },
      checklist: [],
      script: [['BARISTA', 'I did not switch for the planet. I switched for the foam.']],
      takes: [{ clip: 'vertical', label: 'Take 1', preferred: true, isExported: true }],
    },
    {
      id: 'long-field',
      title: 'The Long Field',
      role: 'Edith',
      briefText: `The Long Field\nRole: EDITH\nFilm horizontally, waist up, and include a full-body shot. Deadline: ${describeDay(15)}.`,
      requirements: { deadline: createDeadline(15), framing: 'medium', ratios: ['16:9'] },
      checklist: [['fullBodyShot', 'Full-body shot']],
      script: [
        ['TOM', 'The surveyor came by again.'],
        ['EDITH', 'Did you offer him tea?'],
        ['TOM', 'I offered him the gate.'],
        ['EDITH', 'Good. We are low on tea.'],
      ],
      takes: [],
    },
    {
      id: 'spring-lookbook',
      title: 'Spring lookbook',
      role: '',
      sharedAt: addDays(now, -2),
      briefText: `Spring lookbook\nSend a short landscape introduction with both profiles by ${describeDay(3)}.`,
      requirements: { deadline: createDeadline(3), ratios: ['16:9'] },
      checklist: [['profiles', 'Both profiles']],
      script: [],
      takes: [{ clip: 'lookbook', label: 'Take 1', isExported: true }],
    },
    {
      id: 'winter-radio',
      title: 'Winter Radio',
      role: 'Announcer',
      archivedAt: addDays(now, -20),
      briefText: `Winter Radio\nRole: ANNOUNCER\nOne minute at most. Deadline: ${describeDay(-30)}.`,
      requirements: { deadline: createDeadline(-30), maxDurationSec: 60 },
      checklist: [],
      script: [['ANNOUNCER', 'If you can hear this, the mast is still standing.']],
      takes: [],
    },
  ];
}
