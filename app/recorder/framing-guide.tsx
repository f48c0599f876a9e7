import { StyleSheet } from 'react-native';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { FIGURE_HEIGHT, FIGURE_PATH } from '@/lib/framing-figure';
import type { Rectangle } from '@/lib/recorder/guide';

import type { Shot } from './use-shot';

interface FramingGuideProps {
  shot: Shot;
  isFramed: boolean;
  /** While recording, only the ratio's mask stays. */
  showsSubject: boolean;
}

/** Dims what the ratio cuts off, and outlines where the subject belongs. It covers the camera's picture. */
export function FramingGuide({ shot: { guide, framing, previewBounds }, isFramed, showsSubject }: FramingGuideProps) {
  const { colors } = useTheme();
  const { width, height } = previewBounds;
  const scaleToPoints = (rectangle: Rectangle) => ({
    x: rectangle.left * width,
    y: rectangle.top * height,
    width: rectangle.width * width,
    height: rectangle.height * height,
  });
  const crop = scaleToPoints(guide.crop);
  const subject = scaleToPoints(guide.subject);
  const eyeLineY = guide.eyeLineY * height;
  const maskPath = `M0 0H${width}V${height}H0Z M${crop.x} ${crop.y}h${crop.width}v${crop.height}h${-crop.width}Z`;
  const figureScale = subject.height / FIGURE_HEIGHT;

  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={maskPath} fillRule="evenodd" fill={colors.scrim} fillOpacity={0.55} />
      {showsSubject && (
        <G fill="none" stroke={colors.onScrim}>
          <Rect {...subject} rx={20} stroke={isFramed ? colors.success : colors.onScrim} strokeWidth={1.5} />
          {framing === 'fullBody' ? (
            <Path
              d={FIGURE_PATH}
              transform={`translate(${subject.x} ${subject.y}) scale(${figureScale})`}
              strokeWidth={1.5 / figureScale}
              strokeLinejoin="round"
              strokeOpacity={0.7}
            />
          ) : (
            <Line x1={subject.x} x2={subject.x + subject.width} y1={eyeLineY} y2={eyeLineY} strokeOpacity={0.55} />
          )}
        </G>
      )}
    </Svg>
  );
}
