import { DNA_PALETTES } from '@/constants/dna-palettes';
import type { Language } from '@/locales/languages';
import { createServerTranslator, type ServerMessageKey, type ServerTranslate } from '@/locales/server';
import { MAX_IDEA_COUNT, MIN_IDEA_COUNT, type DnaRequest, type Idea } from '@/shared/api/dna';
import type { Ratio } from '@/shared/ratio';

import { createKeywordScorer } from './match-keywords';
import { splitByNegation } from './negation';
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

/** Returns a function that scores `text` against a style. English keywords count in every language, because casting borrows them widely. */
function createStyleScorer(text: string, language: Language) {
  const t = createServerTranslator(language);
  const translateToEnglish = createServerTranslator('en');
  const scoreKeywords = createKeywordScorer(text, language);
  const scoreMessage = (key: ServerMessageKey) => scoreKeywords(`${t(key)},${translateToEnglish(key)}`);
  return ({ id, category }: Style) => ({
    styleScore: scoreMessage(`dna.style.${id}.keywords`),
    categoryScore: scoreMessage(`dna.categoryKeywords.${category}`),
  });
}

/** Ranks the styles. A style is excluded, and ranks last, if negated keywords match it better than the others do. */
function rankStyles({ keywords, requirements }: DnaRequest, language: Language) {
  const { affirmedText, negatedText } = splitByNegation(keywords, language);
  const scoreAffirmed = createStyleScorer(affirmedText, language);
  const scoreNegated = createStyleScorer(negatedText, language);
  const scoredStyles = STYLES.map((style) => ({ style, ...scoreAffirmed(style), negated: scoreNegated(style) }));
  // Pet styles share words such as "playful" with the others, so they apply only when an animal is named.
  const namesAnimal = scoredStyles.some(({ style, categoryScore }) => style.category === 'pet' && categoryScore > 0);
  return scoredStyles
    .filter(({ style }) => namesAnimal || style.category !== 'pet')
    .map(({ style, styleScore, categoryScore, negated }) => {
      const isExcluded = negated.styleScore > styleScore || negated.categoryScore > categoryScore + styleScore;
      const score = isExcluded ? -1 : styleScore + categoryScore * (style.category === 'pet' ? 2 : 0.5);
      return { style, score, isExcluded, requirementScore: scoreRequirements(style, requirements) };
    })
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
  // An animal has no more styles than MIN_IDEA_COUNT, so its excluded ones stay, at the end.
  const rankedStyles = ranking
    .filter(({ style, isExcluded }) => !isExcluded || style.category === 'pet')
    .map(({ style }) => style);
  // Too few matches are completed from the best match's category; no match at all gets one style of each category.
  const relatedStyles = matches[0]
    ? rankedStyles.filter(({ category }) => category === matches[0]?.category)
    : rankedStyles.filter((style) => style === rankedStyles.find(({ category }) => category === style.category));
  const styles = [...new Set([...matches, ...relatedStyles, ...ranking.map(({ style }) => style)])];
  const ideaCount = Math.min(Math.max(matches.length, MIN_IDEA_COUNT), MAX_IDEA_COUNT);
  return {
    ideas: styles.slice(0, ideaCount).map((style) => composeIdea(style, request.requirements, t)),
    isGeneral: ranking.every(({ score }) => score === 0),
  };
}
