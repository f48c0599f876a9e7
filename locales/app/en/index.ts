import { account } from './account';
import { backup } from './backup';
import { brief } from './brief';
import { common } from './common';
import { dna } from './dna';
import { editor } from './editor';
import { exporting } from './exporting';
import { media } from './media';
import { permissionTexts } from './permission-texts';
import { presentation } from './presentation';
import { profile } from './profile';
import { projects } from './projects';
import { recorder } from './recorder';
import { rehearsal } from './rehearsal';
import { rooms } from './rooms';
import { settings } from './settings';
import { takes } from './takes';

export const en = {
  common,
  projects,
  brief,
  rehearsal,
  takes,
  recorder,
  editor,
  media,
  exporting,
  account,
  rooms,
  profile,
  presentation,
  dna,
  backup,
  settings,
  permissionTexts,
};

export type AppCatalog = typeof en;
