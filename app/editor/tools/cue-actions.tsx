import { View } from 'react-native';

import type { TrackProps } from '@/app/editor/subtitles/use-subtitle-track';
import { IconButton } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';
import { canSplitCue, deleteCue, mergeWithNextCue, splitCue } from '@/lib/subtitles/cue-edits';

import { ToolButton, ToolRow, type ToolButtonProps } from './tool-button';

interface CueActionsProps extends TrackProps {
  onAdd(): void;
  onEdit(): void;
  onMore(): void;
}

/** The actions on the cue at the playhead. */
export function CueActions({ editor, track, onAdd, onEdit, onMore }: CueActionsProps) {
  const { t } = useI18n();
  const { isNarrow } = useWindowClass();
  const { cues, currentCue, currentIndex, setCues } = track;

  function splitCurrentCue() {
    const atMs = Math.round(editor.playheadMs.get());
    setCues(splitCue(cues, currentIndex, atMs));
    track.selectTime(atMs);
  }

  const actions: ToolButtonProps[] = [
    { icon: 'add', label: t('common.action.add'), accessibilityLabel: t('editor.cue.add'), onPress: onAdd },
    { icon: 'create-outline', label: t('common.action.edit'), disabled: !currentCue, onPress: onEdit },
    {
      icon: 'cut-outline',
      label: t('editor.cue.split'),
      disabled: !currentCue || !canSplitCue(currentCue),
      onPress: splitCurrentCue,
    },
    {
      icon: 'git-merge-outline',
      label: t('editor.cue.merge'),
      accessibilityLabel: t('editor.cue.mergeWithNext'),
      disabled: !currentCue || currentIndex === cues.length - 1,
      onPress: () => setCues(mergeWithNextCue(cues, currentIndex)),
    },
    {
      icon: 'trash-outline',
      label: t('common.action.delete'),
      disabled: !currentCue,
      onPress: () => setCues(deleteCue(cues, currentIndex)),
    },
    {
      icon: 'ellipsis-horizontal',
      label: t('editor.cue.more'),
      accessibilityLabel: t('common.action.more'),
      onPress: onMore,
    },
  ];

  // The six labels of many languages do not fit a narrow window.
  if (isNarrow) {
    return (
      <View className="flex-row justify-between">
        {actions.map(({ label, accessibilityLabel = label, ...action }) => (
          <IconButton key={action.icon} variant="secondary" label={accessibilityLabel} {...action} />
        ))}
      </View>
    );
  }
  return (
    <View className="-mx-4">
      <ToolRow>
        {actions.map((action) => (
          <ToolButton key={action.icon} {...action} />
        ))}
      </ToolRow>
    </View>
  );
}
