import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { Thumbnail } from '@/components/thumbnail';
import { Deferred, EmptyState, Header, RadioRow, RowGroup, Screen, Sheet } from '@/components/ui';
import type { Take } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';

import { Comparison, type PaneIndex } from './comparison';
import { useTakes } from './use-takes';

/** Returns the IDs of the two takes most worth comparing: scenes before slates, the preferred one first. */
function getInitialTakeIds(newestFirst: Take[]): string[] {
  const getRank = (take: Take) => (take.kind === 'scene' ? 0 : 2) + (take.preferred ? 0 : 1);
  const rankedTakes = [...newestFirst].sort((first, second) => getRank(first) - getRank(second));
  return rankedTakes.slice(0, 2).map((take) => take.id);
}

export function TakesCompareScreen({ route }: ScreenProps<'TakesCompare'>) {
  const { t, formatDateTime } = useI18n();
  const takes = useTakes(route.params.projectId);
  const [takeIds, setTakeIds] = useState(() => getInitialTakeIds(takes));
  const [changingIndex, setChangingIndex] = useState<PaneIndex | null>(null);
  const [firstTake, secondTake] = takeIds.map((takeId) => takes.find((take) => take.id === takeId));

  function chooseTake(paneIndex: PaneIndex, takeId: string) {
    const isInOtherPane = takeIds[1 - paneIndex] === takeId;
    setTakeIds(
      isInOtherPane ? [...takeIds].reverse() : takeIds.map((id, index) => (index === paneIndex ? takeId : id)),
    );
    setChangingIndex(null);
  }

  return (
    <Screen isAlwaysDark header={<Header title={t('takes.compare.title')} />}>
      {firstTake && secondTake ? (
        <Deferred>
          <Comparison key={takeIds.join()} takes={[firstTake, secondTake]} onChangeTake={setChangingIndex} />
        </Deferred>
      ) : (
        <EmptyState
          illustration="copy-outline"
          title={t('takes.compare.title')}
          message={t('takes.compare.needsTwo')}
        />
      )}
      {changingIndex !== null && (
        <Sheet title={t('takes.compare.choose')} onClose={() => setChangingIndex(null)}>
          <RowGroup>
            {takes.map((take) => (
              <RadioRow
                key={take.id}
                title={take.label}
                subtitle={formatDateTime(take.createdAt)}
                leading={<Thumbnail path={take.thumbnailPath} className="h-12 w-16" />}
                isSelected={take.id === takeIds[changingIndex]}
                onPress={() => chooseTake(changingIndex, take.id)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
