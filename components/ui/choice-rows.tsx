import { View } from 'react-native';

import { mergeClassNames } from './class-names';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

type RowContent = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'action' | 'disabled'>;

interface ToggleRowProps extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it one label and a large touch target. */
export function SwitchRow({ value, onChange, ...content }: ToggleRowProps) {
  const trackClassName = value ? 'items-end bg-success' : 'items-start bg-textMuted/40';
  const track = (
    <View className={mergeClassNames('w-[51px] rounded-full p-0.5', trackClassName)}>
      <View className="h-[27px] w-[27px] rounded-full bg-onScrim" />
    </View>
  );
  return <ListRow {...content} role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} />;
}

export function CheckboxRow({ value, onChange, ...content }: Omit<ToggleRowProps, 'icon' | 'leading'>) {
  const mark = (
    <Icon name={value ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={value ? 'success' : 'textMuted'} />
  );
  return (
    <ListRow
      {...content}
      role="checkbox"
      aria-checked={value}
      leading={mark}
      trailing={null}
      onPress={() => onChange(!value)}
    />
  );
}

export function RadioRow({ isSelected, ...props }: RowContent & { isSelected: boolean; onPress(): void }) {
  const mark = isSelected ? <Icon name="checkmark" size={22} color="accentText" /> : null;
  return <ListRow {...props} role="radio" aria-checked={isSelected} trailing={mark} />;
}
