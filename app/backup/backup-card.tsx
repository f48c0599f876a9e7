import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { Icon, mergeClassNames, Text, ThemeScope, type IconName } from '@/components/ui';

/** In drawing order. A frame without a thumbnail shows one kind of a project's content. */
const FRAMES = [
  {
    thumbnailIndex: 1,
    icon: 'document-text',
    position: 'left-0 top-[14%] h-[64%] w-[32%] -rotate-[8deg]',
  },
  {
    thumbnailIndex: 2,
    icon: 'images',
    position: 'right-0 top-[14%] h-[64%] w-[32%] rotate-[8deg]',
  },
  { thumbnailIndex: 0, icon: 'videocam', position: 'left-[28%] top-0 h-[86%] w-[44%]' },
] as const;

interface BackupCardProps {
  title: string;
  message: string;
  /** The icon on top of the frames, which shows the backup's state. */
  icon: IconName;
  /** Up to three take thumbnails, the central one first. A frame without one shows an icon. */
  thumbnailPaths?: string[];
  /** Fills the free height of a screen that has no form. */
  isExpanded?: boolean;
}

/** The featured card of every backup and restore step. */
export function BackupCard({ title, message, icon, thumbnailPaths = [], isExpanded = false }: BackupCardProps) {
  return (
    <ThemeScope colorScheme="dark" className={isExpanded ? 'grow' : undefined}>
      <View className="grow items-center justify-center gap-3 rounded-sheet bg-featured p-4">
        <View
          aria-hidden
          className={mergeClassNames('items-center justify-end', isExpanded ? 'h-36 w-64' : 'h-28 w-52')}
          style={{ direction: 'ltr' }}
        >
          {FRAMES.map((frame) => {
            const path = thumbnailPaths[frame.thumbnailIndex];
            const className = `absolute rounded-card border-2 border-featured ${frame.position}`;
            return path ? (
              <Thumbnail key={frame.icon} path={path} className={className} />
            ) : (
              <View key={frame.icon} className={`${className} items-center justify-center bg-border`}>
                <Icon name={frame.icon} size={isExpanded ? 34 : 26} color="accentText" />
              </View>
            );
          })}
          <View className="h-11 w-11 items-center justify-center rounded-full border-[3px] border-featured bg-accent">
            <Icon name={icon} color="onAccent" />
          </View>
        </View>
        <View className="gap-1 self-stretch">
          <Text
            role="heading"
            variant={isExpanded ? 'title' : 'headline'}
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {title}
          </Text>
          <Text variant={isExpanded ? 'body' : 'secondary'} color="textMuted" className="text-center">
            {message}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}
