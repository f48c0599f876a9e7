import type { BriefLanguage } from '@/lib/brief/types';

import { ar } from './ar';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { pt } from './pt';
import { ru } from './ru';
import type { Vocabulary } from './types';
import { zh } from './zh';

export const VOCABULARIES: Record<BriefLanguage, Vocabulary> = { en, es, fr, de, it, pt, zh, ja, ko, hi, ru, ar };
