import { dna } from './dna';
import { mail } from './mail';
import { moderation } from './moderation';
import { pages } from './pages';
import { profilePage } from './profile-page';

export const en = { mail, pages, profilePage, moderation, dna };

export type ServerCatalog = typeof en;
