import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EDITOR_TOOLS, type EditorTool } from '@/app/editor/routes';
import type { IconName } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

import { ToolButton, ToolRow } from './tool-button';

const TOOL_ICONS = {
  trim: 'cut',
  reframe: 'crop',
  subtitles: 'chatbox',
  style: 'text',
  translate: 'language',
} as const satisfies Record<EditorTool, IconName>;

export function ToolTabs({ value, onChange }: { value: EditorTool; onChange(tool: EditorTool): void }) {
  const { t } = useI18n();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-border bg-surface pt-1.5"
      // The background extends under the home bar, which the screen has already made room for.
      style={{ marginBottom: -bottom, paddingBottom: bottom + 2 }}
    >
      <ToolRow role="tablist">
        {EDITOR_TOOLS.map((tool) => (
          <ToolButton
            key={tool}
            icon={tool === value ? TOOL_ICONS[tool] : `${TOOL_ICONS[tool]}-outline`}
            label={t(`editor.tool.${tool}`)}
            isSelected={tool === value}
            onPress={() => onChange(tool)}
          />
        ))}
      </ToolRow>
    </View>
  );
}
