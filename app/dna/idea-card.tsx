import { View } from 'react-native';

import { ApplyPaletteButton } from '@/app/presentation';
import { Card, IconButton, Text } from '@/components/ui';
import { setDnaIdeaPinned } from '@/db/dna-ideas';
import type { DnaIdea } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';

import { LayoutSketch } from './layout-sketch';

const LABELLED_LINE_PATTERN = /^([^:：]*?)\s*[:：]\s*(.*)$/;

function BodyLine({ line }: { line: string }) {
  const [, label, text = line] = LABELLED_LINE_PATTERN.exec(line) ?? [];
  return (
    <View className="items-start">
      <Text variant="secondary" weight="semibold" color="accentText">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

export function IdeaCard({ idea: { id, projectId, title, body, palette, layout, pinned } }: { idea: DnaIdea }) {
  const { t } = useI18n();
  const togglePin = useLocalMutation(({ database }) => setDnaIdeaPinned(database, id, !pinned));
  return (
    <Card>
      <View className="flex-row gap-4">
        <View aria-hidden className="self-start overflow-hidden rounded-lg border border-border">
          <LayoutSketch layout={layout} palette={palette} />
        </View>
        <View className="flex-1 justify-between gap-2">
          <View className="flex-row items-start justify-between">
            <Text role="heading" variant="title" className="shrink">
              {title}
            </Text>
            <IconButton
              icon={pinned ? 'bookmark' : 'bookmark-outline'}
              color={pinned ? 'accentText' : 'textMuted'}
              label={t('dna.pin', { title })}
              isChecked={pinned}
              className="-me-2 -mt-2"
              onPress={() => togglePin.mutate()}
            />
          </View>
          <View aria-hidden className="h-10 flex-row overflow-hidden rounded-xl border border-border">
            {Object.entries(palette).map(([name, backgroundColor]) => (
              <View key={name} className="flex-1" style={{ backgroundColor }} />
            ))}
          </View>
        </View>
      </View>
      {body.split('\n').map((line) => (
        <BodyLine key={line} line={line} />
      ))}
      <ApplyPaletteButton projectId={projectId} palette={palette} />
    </Card>
  );
}
