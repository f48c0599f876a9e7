import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, Chip, ChipRow, Header, Notice, Screen, Section, SkeletonList, Text, TextField } from '@/components/ui';
import { listDnaIdeas, replaceDnaIdeas } from '@/db/dna-ideas';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import { useRequirements } from '@/hooks/use-project';
import { toggleItem } from '@/lib/collections';
import { splitList } from '@/lib/text-list';
import { UserError } from '@/lib/user-error';
import { MAX_KEYWORDS_LENGTH, type DnaRequest } from '@/shared/api/dna';

import { IdeaCard } from './idea-card';
import { IdeasIllustration } from './ideas-illustration';

/** The request carries no session token, so the server cannot tie keywords to an account. */
function useIdeaRequest(projectId: string) {
  const { language } = useI18n();
  return useLocalMutation(
    async ({ api, database }, body: DnaRequest) => {
      const answer = await api.call('suggestIdeas', { body }, { token: null, language }).catch((cause: unknown) => {
        throw new UserError('common.error.offline', {}, { cause });
      });
      replaceDnaIdeas(database, projectId, answer.ideas);
      return answer;
    },
    { showsErrorInline: true },
  );
}

function Introduction() {
  const { t } = useI18n();
  const { isShort } = useWindowClass();
  return (
    <View className="grow items-center justify-center gap-2 px-3 pb-2">
      {!isShort && <IdeasIllustration />}
      <Text role="heading" variant="title" className="text-center">
        {t('dna.emptyTitle')}
      </Text>
      <Text color="textMuted" className="text-center">
        {t('dna.emptyMessage')}
      </Text>
    </View>
  );
}

export function CastingDnaScreen({ route }: ScreenProps<'CastingDna'>) {
  const { projectId } = route.params;
  const { t, formatError, formatFacts } = useI18n();
  const { framing, ratios } = useRequirements(projectId);
  const ideas = useLocalQuery(['dnaIdeas', projectId], (database) => listDnaIdeas(database, projectId));
  const request = useIdeaRequest(projectId);
  const [keywords, setKeywords] = useState('');
  const keywordList = splitList(keywords);
  const sentText = formatFacts([keywords.trim(), framing && t(`common.framing.${framing}`), ...ratios]);
  useAnnouncement(request.data?.ideas.map(({ title }) => title).join(', '));

  function submit() {
    if (keywordList.length === 0) return;
    Keyboard.dismiss();
    request.mutate({ keywords, requirements: { framing, ratios } });
  }

  function toggleKeyword(keyword: string) {
    setKeywords(toggleItem(keywordList, keyword).join(', ').slice(0, MAX_KEYWORDS_LENGTH));
  }

  const footer = (
    <>
      {request.error && <Notice tone="danger" icon="cloud-offline-outline" message={formatError(request.error)} />}
      <Button
        icon="sparkles"
        label={t('dna.action')}
        disabled={keywordList.length === 0}
        isLoading={request.isPending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('dna.title')} />} footer={footer}>
      {!request.isPending && ideas.length === 0 && <Introduction />}
      <TextField
        label={t('dna.keywords')}
        placeholder={t('dna.keywordsPlaceholder')}
        maxLength={MAX_KEYWORDS_LENGTH}
        returnKeyType="go"
        value={keywords}
        onChangeText={setKeywords}
        onSubmitEditing={submit}
      />
      <ChipRow>
        {splitList(t('dna.suggestions')).map((keyword) => (
          <Chip
            key={keyword}
            role="checkbox"
            label={keyword}
            isSelected={keywordList.includes(keyword)}
            onPress={() => toggleKeyword(keyword)}
          />
        ))}
      </ChipRow>
      <Notice icon="paper-plane-outline" title={t('dna.willSend')} message={sentText || t('dna.nothingToSend')} />
      {request.data?.isGeneral && <Notice tone="accent" message={t('dna.general')} />}
      {request.isPending && <SkeletonList />}
      {!request.isPending && ideas.length > 0 && (
        <Section title={t('dna.saved')}>
          {ideas.map((idea) => (
            <IdeaCard key={idea.id} idea={idea} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
