import { useState } from 'react';
import { View } from 'react-native';

import { PerformerIllustration } from '@/components/performer-illustration';
import {
  Button,
  Chip,
  Icon,
  IconButton,
  mergeClassNames,
  RadioRow,
  RowGroup,
  SwitchRow,
  Text,
  TextField,
  Touchable,
} from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { toggleItem } from '@/lib/collections';
import type { TakeKind } from '@/lib/requirements/requirements';
import { FRAMINGS } from '@/shared/framing';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';
import { ASPECT_RATIOS, RATIOS } from '@/shared/ratio';

import type { EditorProps } from './editor-props';
import { FramingIllustration } from './framing-illustration';

export function FramingEditor({ values, onSave }: EditorProps) {
  const { t } = useI18n();
  return (
    <RowGroup>
      {FRAMINGS.map((framing) => (
        <RadioRow
          key={framing}
          leading={<FramingIllustration framing={framing} isSelected={framing === values.framing} />}
          title={t(`common.framing.${framing}`)}
          isSelected={framing === values.framing}
          onPress={() => onSave({ framing })}
        />
      ))}
    </RowGroup>
  );
}

export function SubtitlesEditor({ values, onSave }: EditorProps) {
  const { t } = useI18n();
  return (
    <RowGroup>
      <SwitchRow
        title={t('brief.edit.required')}
        value={values.subtitlesRequired}
        onChange={(subtitlesRequired) => onSave({ subtitlesRequired })}
      />
    </RowGroup>
  );
}

const RATIO_NAMES = { '16:9': 'landscape', '9:16': 'vertical', '4:5': 'portrait' } as const;
const RATIO_SHAPE_SIZE = 72;

export function RatioEditor({ values, onSave, onInput }: EditorProps) {
  const { t } = useI18n();
  const [ratios, setRatios] = useState(values.ratios);
  return (
    <>
      <View className="flex-row gap-2">
        {RATIOS.map((ratio) => {
          const isSelected = ratios.includes(ratio);
          const aspectRatio = ASPECT_RATIOS[ratio];
          const name = t(`brief.ratio.${RATIO_NAMES[ratio]}`);
          return (
            <Touchable
              key={ratio}
              role="checkbox"
              aria-checked={isSelected}
              label={`${ratio}, ${name}`}
              className={mergeClassNames(
                'flex-1 items-center rounded-card border px-1 py-3',
                isSelected ? 'border-accent bg-accent/15' : 'border-border bg-surface',
              )}
              onPress={() => {
                setRatios(toggleItem(ratios, ratio));
                onInput();
              }}
            >
              <View className="mb-2 justify-center" style={{ height: RATIO_SHAPE_SIZE }}>
                <PerformerIllustration
                  className="rounded-lg"
                  style={{ aspectRatio, width: RATIO_SHAPE_SIZE * Math.min(aspectRatio, 1) }}
                />
              </View>
              <View className="flex-row items-center gap-1">
                {isSelected && <Icon name="checkmark-circle" size={16} color="accentText" />}
                <Text weight="semibold" maxFontSizeMultiplier={1.5}>
                  {ratio}
                </Text>
              </View>
              <Text
                variant="secondary"
                color="textMuted"
                maxFontSizeMultiplier={1.3}
                className="max-w-full text-center"
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Button
        label={t('common.action.done')}
        onPress={() => onSave({ ratios: RATIOS.filter((ratio) => ratios.includes(ratio)) })}
      />
    </>
  );
}

export function RequiredFilesEditor({ values, onSave, onInput }: EditorProps) {
  const { t } = useI18n();
  const [files, setFiles] = useState(values.requiredFiles);

  function changeFiles(nextFiles: typeof files) {
    setFiles(nextFiles);
    onInput();
  }
  const addFile = (kind: TakeKind) => changeFiles([...files, { kind, label: '' }]);

  return (
    <>
      {files.map((file, index) => {
        const kindName = t(`common.takeKind.${file.kind}`);
        return (
          <TextField
            key={index}
            label={kindName}
            isLabelHidden
            icon={file.kind === 'slate' ? 'person-outline' : 'videocam-outline'}
            placeholder={kindName}
            value={file.label}
            maxLength={MAX_TITLE_LENGTH}
            onChangeText={(label) => changeFiles(files.map((other) => (other === file ? { ...file, label } : other)))}
            trailing={
              <IconButton
                icon="close-circle-outline"
                color="textMuted"
                label={t('brief.edit.remove', { name: file.label || kindName })}
                className="-me-2"
                onPress={() => changeFiles(files.filter((other) => other !== file))}
              />
            }
          />
        );
      })}
      <View className="flex-row flex-wrap gap-x-2">
        <Chip icon="add" label={t('brief.edit.addScene')} onPress={() => addFile('scene')} />
        <Chip icon="add" label={t('brief.edit.addSlate')} onPress={() => addFile('slate')} />
      </View>
      <Button
        label={t('common.action.done')}
        onPress={() => onSave({ requiredFiles: files.map(({ kind, label }) => ({ kind, label: label.trim() })) })}
      />
    </>
  );
}
