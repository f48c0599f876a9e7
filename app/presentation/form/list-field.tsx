import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, IconButton, Text, TextField } from '@/components/ui';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { moveItem } from '@/lib/collections';
import { createId } from '@/lib/id';
import { LIST_COLUMNS, MAX_SHORT_TEXT_LENGTH, type ListKey } from '@/lib/presentation/fields';
import { parseCount, parseDecimal } from '@/lib/presentation/measurements';

interface Row {
  id: string;
  cells: string[];
  isNew?: boolean;
}

interface CellFieldProps {
  column: (typeof LIST_COLUMNS)[ListKey][number];
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

function CellField({ column, ...props }: CellFieldProps) {
  const { t } = useI18n();
  const parseNumber = column === 'followers' ? parseCount : column === 'percent' ? parseDecimal : null;
  const isInvalid = parseNumber !== null && props.value !== '' && parseNumber(props.value) === null;
  return (
    <View className="min-w-32 grow basis-2/5">
      <TextField
        label={t(`presentation.column.${column}`)}
        inputMode={column === 'followers' ? 'numeric' : column === 'percent' ? 'decimal' : 'text'}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        error={isInvalid ? t('presentation.invalidNumber') : undefined}
        {...props}
      />
    </View>
  );
}

interface ListFieldProps {
  listKey: ListKey;
  initialRows: string[][];
  onChange(rows: string[][]): void;
}

export function ListField({ listKey, initialRows, onChange }: ListFieldProps) {
  const { t, formatFacts } = useI18n();
  const [rows, setRows] = useState<Row[]>(() => initialRows.map((cells) => ({ id: createId(), cells })));
  const title = t(`presentation.field.${listKey}`);
  const columns = LIST_COLUMNS[listKey];

  function saveRows(nextRows: Row[]) {
    setRows(nextRows);
    onChange(nextRows.map(({ cells }) => cells).filter((cells) => cells.some(Boolean)));
  }

  function changeCell(row: Row, columnIndex: number, text: string) {
    const cells = columns.map((_, index) => (index === columnIndex ? text : (row.cells[index] ?? '')));
    saveRows(rows.map((other) => (other === row ? { ...row, cells } : other)));
  }

  async function removeRow(row: Row) {
    const message = formatFacts(row.cells);
    const confirmation = { title, message, confirmLabel: t('common.action.remove'), isDestructive: true };
    if (!message || (await requestConfirmation(confirmation))) saveRows(rows.filter((other) => other !== row));
  }

  const addButton = (
    <Button
      variant="secondary"
      size="small"
      icon="add"
      label={t('common.action.add')}
      accessibilityLabel={t('presentation.addTo', { list: title })}
      onPress={() => setRows([...rows, { id: createId(), cells: [], isNew: true }])}
    />
  );
  return (
    <View className="gap-3 pt-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="headline" className="shrink">
          {title}
        </Text>
        {rows.length === 0 && addButton}
      </View>
      {rows.map((row, rowIndex) => (
        <Card key={row.id} className="gap-0 p-3 pb-0">
          <View className="flex-row flex-wrap gap-3">
            {columns.map((column, index) => (
              <CellField
                key={column}
                column={column}
                value={row.cells[index] ?? ''}
                autoFocus={row.isNew && index === 0}
                onChangeText={(text) => changeCell(row, index, text)}
              />
            ))}
          </View>
          <View className="-me-2 flex-row justify-end">
            {rowIndex > 0 && (
              <IconButton
                icon="arrow-up"
                color="textMuted"
                label={t('common.action.moveUp')}
                onPress={() => saveRows(moveItem(rows, rowIndex, rowIndex - 1))}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('presentation.removeRow', { name: row.cells[0] || title })}
              onPress={() => removeRow(row)}
            />
          </View>
        </Card>
      ))}
      {rows.length > 0 && addButton}
    </View>
  );
}
