import { DNA_PALETTES } from '@/constants/dna-palettes';
import type { Language } from '@/locales/languages';
import { createServerTranslator, type ServerMessageKey, type ServerTranslate } from '@/locales/server';
import { MAX_IDEA_COUNT, MIN_IDEA_COUNT, type DnaRequest, type Idea } from '@/shared/api/dna';
import type { Ratio } from '@/shared/ratio';

import { createKeywordScorer } from './match-keywords';
import { STYLES, type Style } from './styles';

type Requirements = DnaRequest['requirements'];

const RATIO_NAMES = { '16:9': 'landscape', '9:16': 'vertical', '4:5': 'feed' } as const;
const CATEGORIES_BY_RATIO: Record<Ratio, Style['category'][]> = {
  '16:9': ['drama', 'comedy', 'commercial'],
  '9:16': ['creator'],
  '4:5': ['fashion'],
};

/** Scores how well `style` suits the brief. It only orders styles that the keywords leave equal. */
function scoreRequirements(style: Style, { framing, ratios }: Requirements): number {
  const suitsFraming = framing !== null && style.framings.includes(framing);
  return Number(suitsFraming) + Number(ratios.some((ratio) => CATEGORIES_BY_RATIO[ratio].includes(style.category)));
}

/** Ranks every style. English keywords count in every language, because casting borrows them widely. */
function rankStyles({ keywords, requirements }: DnaRequest, language: Language) {
  const t = createServerTranslator(language);
  const scoreKeywords = createKeywordScorer(keywords, language);
  const translateToEnglish = createServerTranslator('en');
  const scoreMessage = (key: ServerMessageKey) => scoreKeywords(`${t(key)},${translateToEnglish(key)}`);
  const scoredStyles = STYLES.map((style) => ({
    style,
    styleScore: scoreMessage(`dna.style.${style.id}.keywords`),
    categoryScore: scoreMessage(`dna.categoryKeywords.${style.category}`),
  }));
  // Pet styles share words such as "playful" with the others, so they apply only when an animal is named.
  const namesAnimal = scoredStyles.some(({ style, categoryScore }) => style.category === 'pet' && categoryScore > 0);
  return scoredStyles
    .filter(({ style }) => namesAnimal || style.category !== 'pet')
    .map(({ style, styleScore, categoryScore }) => ({
      style,
      score: styleScore + categoryScore * (style.category === 'pet' ? 2 : 0.5),
      requirementScore: scoreRequirements(style, requirements),
    }))
    .sort((first, second) => second.score - first.score || second.requirementScore - first.requirementScore);
}

function composeIdea({ id, layout }: Style, { framing, ratios }: Requirements, t: ServerTranslate): Idea {
  const sentences = {
    mood: [t(`dna.style.${id}.mood`)],
    wardrobe: [t(`dna.style.${id}.wardrobe`), ...(framing ? [t(`dna.framing.${framing}`)] : [])],
    palette: [t(`dna.style.${id}.palette`)],
    layout: [t(`dna.layout.${layout}`), ...ratios.map((ratio) => t(`dna.ratio.${RATIO_NAMES[ratio]}`))],
  };
  const aspects = ['mood', 'wardrobe', 'palette', 'layout'] as const;
  const body = aspects.map((aspect) => t(`dna.line.${aspect}`, { text: sentences[aspect].join(' ') })).join('\n');
  return { title: t(`dna.style.${id}.title`), body, palette: DNA_PALETTES[id], layout };
}

export function suggestIdeas(request: DnaRequest, language: Language): { ideas: Idea[]; isGeneral: boolean } {
  const t = createServerTranslator(language);
  const ranking = rankStyles(request, language);
  const matches = ranking.filter(({ score }) => score > 0).map(({ style }) => style);
  const rankedStyles = ranking.map(({ style }) => style);
  // Too few matches are completed from the best match's category; no match at all gets one style of each category.
  const relatedStyles = matches[0]
    ? rankedStyles.filter(({ category }) => category === matches[0]?.category)
    : rankedStyles.filter((style) => style === rankedStyles.find(({ category }) => category === style.category));
  const styles = [...new Set([...matches, ...relatedStyles])];
  const ideaCount = Math.min(Math.max(matches.length, MIN_IDEA_COUNT), MAX_IDEA_COUNT);
  return {
    ideas: styles.slice(0, ideaCount).map((style) => composeIdea(style, request.requirements, t)),
    isGeneral: matches.length === 0,
  };
}
