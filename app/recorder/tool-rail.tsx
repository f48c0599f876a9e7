import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

import type { Lens } from './use-lens';

/** A power of two, so that steps add up without rounding error. */
const ZOOM_STEP = 1 / 16;

export function ToolRail({ lens, onOpenOptions }: { lens: Lens; onOpenOptions(): void }) {
  const { t } = useI18n();
  const { supportsFocusLock } = useServices().capture;
  return (
    <View className="rounded-full bg-background/60">
      <IconButton icon="options-outline" label={t('recorder.options.title')} color="onScrim" onPress={onOpenOptions} />
      <IconButton
        icon="add"
        label={t('recorder.zoomIn')}
        color="onScrim"
        disabled={!lens.canZoomIn}
        onPress={() => lens.changeZoom(ZOOM_STEP)}
      />
      <IconButton
        icon="remove"
        label={t('recorder.zoomOut')}
        color="onScrim"
        disabled={!lens.canZoomOut}
        onPress={() => lens.changeZoom(-ZOOM_STEP)}
      />
      {supportsFocusLock && (
        <IconButton
          icon={lens.isFocusLocked ? 'lock-closed' : 'locate-outline'}
          label={t('recorder.focusLock')}
          color={lens.isFocusLocked ? 'accent' : 'onScrim'}
          isChecked={lens.isFocusLocked}
          onPress={lens.toggleFocusLock}
        />
      )}
    </View>
  );
}
