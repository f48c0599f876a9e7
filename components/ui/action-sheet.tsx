import { RowGroup } from './card';
import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

/** A menu in a sheet, which closes before the chosen action runs. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
