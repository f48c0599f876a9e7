import { useEvent } from 'expo';
import { VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { EditorTool } from '@/app/editor/routes';
import type { TrackProps } from '@/app/editor/subtitles/use-subtitle-track';
import { useSubjectTracking } from '@/app/editor/use-subject-tracking';
import { CropPreview } from '@/components/crop-preview';
import { Badge, Notice, ProgressBar, Text } from '@/components/ui';
import { useProgressAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { applyCaptionPosition } from '@/lib/editor/caption-edits';
import type { Size } from '@/lib/export/crop';
import { getCueWarning } from '@/lib/subtitles/cue-limits';
import { ASPECT_RATIOS } from '@/shared/ratio';

import { CaptionOverlay, SafeZoneOverlay } from './caption-overlay';
import { useCaptionImage } from './use-caption-image';
import { useCropGesture } from './use-crop-gesture';

interface PreviewProps extends TrackProps {
  tool: EditorTool;
}

function OutputFrame({ editor, track, tool, frame }: PreviewProps & { frame: Size }) {
  const { t } = useI18n();
  const { content, ratio, applyEdit } = editor;
  const { gesture, pictureStyle } = useCropGesture(editor, frame, tool === 'reframe');
  const isPlacingCaptions = tool === 'subtitles' || tool === 'style';
  const showsSample = tool === 'style' && !editor.isPlaying;
  const text = track.captionText || (showsSample ? t('editor.style.sample') : '');
  const request = { lang: track.lang, ratio, style: content.captionStyle };
  const image = useCaptionImage({ ...request, text });
  // Rendered ahead, so that it appears on time during playback.
  useCaptionImage({ ...request, text: track.nextCaptionText });

  const picture = (
    <Animated.View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }, pictureStyle]}>
      <VideoView
        player={editor.player}
        nativeControls={false}
        contentFit="fill"
        surfaceType="textureView"
        playsInline
        style={{ width: '100%', height: '100%' }}
      />
    </Animated.View>
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="output-frame" className="overflow-hidden rounded-xl">
        <CropPreview
          source={editor.source}
          crop={content.crop[ratio]}
          ratio={ratio}
          atMs={editor.playheadMs}
          width={frame.width}
          picture={picture}
        >
          {isPlacingCaptions && <SafeZoneOverlay ratio={ratio} frame={frame} />}
          {image && (
            <CaptionOverlay
              image={image}
              text={text}
              ratio={ratio}
              frame={frame}
              positionY={content.captionStyle.positionY[ratio]}
              isDraggable={isPlacingCaptions}
              onMove={(positionY) => applyEdit((current) => applyCaptionPosition(current, ratio, positionY))}
            />
          )}
        </CropPreview>
      </View>
    </GestureDetector>
  );
}

/** Shows the frame that the export renders, as large as the free space allows, and what is amiss with it. */
export function EditorPreview(props: PreviewProps) {
  const { editor, track, tool } = props;
  const { t, formatError } = useI18n();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const tracking = useSubjectTracking(editor);
  const { status } = useEvent(editor.player, 'statusChange', { status: editor.player.status });
  const aspectRatio = ASPECT_RATIOS[editor.ratio];
  const width = Math.floor(Math.min(area.width, area.height * aspectRatio));
  const warning = tool === 'subtitles' && track.currentCue && getCueWarning(track.currentCue);
  useProgressAnnouncement(tracking.isRunning ? t('editor.reframe.tracking') : undefined, tracking.fraction);

  return (
    <View className="min-h-[136px] grow" onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">
        {width > 0 && <OutputFrame {...props} frame={{ width, height: width / aspectRatio }} />}
      </View>
      <View className="gap-2 pt-2">
        {status === 'error' && <Notice tone="danger" message={t('common.error.playback')} />}
        {tracking.error && (
          <Notice
            tone="danger"
            message={formatError(tracking.error)}
            action={{ label: t('common.action.retry'), onPress: tracking.retry }}
          />
        )}
        {tracking.isRunning && (
          <View className="gap-1.5 self-center rounded-xl bg-surface px-3 py-2">
            <Text variant="secondary" weight="semibold">
              {t('editor.reframe.tracking')}
            </Text>
            <ProgressBar label={t('editor.reframe.tracking')} fraction={tracking.fraction} />
          </View>
        )}
        {warning && (
          <View className="self-center rounded-full bg-surface">
            <Badge tone="warning" icon="warning" label={t(`editor.cue.warning.${warning}`)} />
          </View>
        )}
      </View>
    </View>
  );
}
