import { View } from 'react-native';

import {
  CARD_CLASS_NAME,
  Icon,
  ListRow,
  mergeClassNames,
  RowGroup,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';

import type { PickerName } from './use-brief-import';

const SOURCE_OPTIONS = [
  { name: 'pdf', icon: 'document-text-outline' },
  { name: 'paste', icon: 'clipboard-outline' },
  { name: 'gallery', icon: 'images-outline' },
  { name: 'camera', icon: 'camera-outline' },
] as const;

function SourceIcon({ icon }: { icon: IconName }) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-accent/15">
      <Icon name={icon} size={22} color="accentText" />
    </View>
  );
}

/** Tiles in two columns, or rows where half the window is too narrow for a long word. */
export function SourceButtons({ onPick, onPaste }: { onPick(pickerName: PickerName): void; onPaste(): void }) {
  const { t } = useI18n();
  const { isNarrow } = useWindowClass();
  const options = SOURCE_OPTIONS.map(({ name, icon }) => ({
    icon,
    label: t(`brief.import.${name}`),
    onPress: () => (name === 'paste' ? onPaste() : onPick(name)),
  }));

  if (isNarrow) {
    return (
      <RowGroup>
        {options.map(({ icon, label, onPress }) => (
          <ListRow key={icon} leading={<SourceIcon icon={icon} />} title={label} onPress={onPress} />
        ))}
      </RowGroup>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      {options.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          label={label}
          className={mergeClassNames(CARD_CLASS_NAME, 'grow basis-[45%] items-start gap-3 p-4')}
          onPress={onPress}
        >
          <SourceIcon icon={icon} />
          <Text weight="semibold" className="max-w-full">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
