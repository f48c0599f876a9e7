import { PRESENTATION_PALETTES } from '@/constants/presentation-palettes';
import type { Fields } from '@/lib/presentation/fields';
import { DEFAULT_PALETTE_NAMES, MAX_PHOTO_COUNTS, type Template } from '@/lib/presentation/options';
import type { DocumentContent, DocumentLocale } from '@/lib/presentation/render-document';
import { createAppTranslator } from '@/locales/app';
import { createFormatter } from '@/shared/format';

import { drawPrintPhotos } from './sample-photos';

export const SAMPLE_LOCALE: DocumentLocale = {
  ...createFormatter('en-US'),
  t: createAppTranslator('en'),
  language: 'en',
  direction: 'ltr',
};

export const SAMPLE_FIELDS: Fields = {
  name: 'Ana Reyes',
  headline: 'Actor and presenter',
  pronouns: 'she/her',
  location: 'London',
  playingAge: '25–32',
  languages: 'English, Spanish',
  height: 170,
  chest: 86,
  waist: 68,
  hips: 94,
  inseam: 79,
  clothingSize: 'UK 10',
  shoeSize: 'EU 39',
  hair: 'Dark brown',
  eyes: 'Hazel',
  agency: 'Harbour Artists',
  agencyContact: 'Tom Okafor\ntom@harbour.example',
  email: 'ana@reyes.example',
  phone: '+44 20 7946 0958',
  links: 'https://reyes.example/showreel',
  bio: 'Ana grew up between Seville and South London and trained for the stage before moving to the screen. She is drawn to quiet, stubborn characters and dry comedy.',
  skills:
    'Stage combat, flamenco, mezzo-soprano, horse riding, full driving licence. Accents: RP, Estuary, General American.',
  engagement: '6.4%',
  monthlyViews: '1.2M',
  petName: 'Biscuit',
  breed: 'Beagle cross',
  petAge: '4 years',
  petHeight: 41,
  petWeight: 13,
  temperament: 'Calm on set, Gentle with children, Food-motivated, Good with cats',
  petSkills: 'Sit and stay, Hit a mark, Speak on cue, Play dead, Carry a prop, Head tilt, Hand signals, Wave',
  petBio:
    'Biscuit has worked on six commercials and a short film. He settles quickly under lights, ignores a boom pole and will repeat a take for as long as the treats last.',
  film: [
    ['The Long Field', 'Mara (lead)', 'Ines Calder'],
    ['Salt', 'Young Irene', 'Low Tide Pictures'],
    ['Paper Moons', 'Nurse Vidal', 'Jonah Pryce'],
  ],
  television: [
    ['Night Ferry', 'DS Alba Cruz', 'Northlight'],
    ['The Allotment', 'Pilar', 'Redbrick TV'],
    ['Second Opinion', 'Dr Sands', 'Northlight'],
  ],
  theatre: [
    ['Blood Wedding', 'The Bride', 'Canal Playhouse'],
    ['Twelfth Night', 'Viola', 'Open Yard'],
    ['The Seagull', 'Masha', 'Studio Nine'],
  ],
  otherCredits: [['Winter Radio', 'Narrator', 'Hush Audio']],
  training: [
    ['BA Acting', 'Ruth Adler', 'Southbank Drama'],
    ['Screen acting', 'Leo Marsh', 'The Camera Room'],
  ],
  platforms: [
    ['Instagram', '128000'],
    ['TikTok', '86500'],
    ['YouTube', '31200'],
  ],
  ageGroups: [
    ['18–24', '28'],
    ['25–34', '44'],
    ['35–44', '19'],
    ['45+', '9'],
  ],
  countries: [
    ['United Kingdom', '46'],
    ['Spain', '27'],
    ['United States', '14'],
  ],
  collaborations: [
    ['Field Oat Milk', 'Three-part video series'],
    ['Marlow Books', 'Monthly reading club'],
    ['Tern Luggage', 'Summer campaign'],
  ],
  rates: [
    ['Short video', '£1,400'],
    ['Photo post', '£850'],
    ['Story set of three', '£500'],
  ],
};

export async function createSampleContent(template: Template): Promise<DocumentContent> {
  return {
    template,
    fields: SAMPLE_FIELDS,
    photos: await drawPrintPhotos(template === 'pet' ? 'dog' : 'performer', MAX_PHOTO_COUNTS[template]),
    palette: PRESENTATION_PALETTES[DEFAULT_PALETTE_NAMES[template]],
    paper: 'a4',
    units: 'metric',
  };
}
