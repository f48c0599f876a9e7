import type { ScreenProps } from '@/app/navigation/routes';
import { WorkProgress } from '@/components/work-progress';
import { Header, Screen } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { ReviewForm } from './review-form';
import { useBriefParser } from './use-brief-parser';

export function ReviewScreen({ navigation, route: { params } }: ScreenProps<'BriefReview'>) {
  const { t } = useI18n();
  const parser = useBriefParser(params.brief.text);
  if (parser.parsedText) return <ReviewForm params={params} parser={parser} parsedText={parser.parsedText} />;
  return (
    <Screen header={<Header title={t('brief.review.title')} leading="close" />}>
      <WorkProgress title={t('brief.import.reading')} {...parser.progress} onCancel={navigation.goBack} />
    </Screen>
  );
}
