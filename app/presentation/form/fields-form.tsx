import { useState } from 'react';
import { View } from 'react-native';

import { UnitsControl } from '@/app/presentation/units-control';
import { Notice, Text, TextField, type TextFieldProps } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import {
  isLongTextKey,
  isMeasurementKey,
  MAX_SHORT_TEXT_LENGTH,
  type FieldKey,
  type Fields,
  type TextKey,
} from '@/lib/presentation/fields';
import type { Form } from '@/lib/presentation/forms';
import { listUnits } from '@/lib/presentation/measurements';
import type { UnitSystem } from '@/lib/presentation/options';

import { ListField } from './list-field';
import { MeasurementField } from './measurement-field';

const INPUT_PROPS: Partial<Record<TextKey, Partial<TextFieldProps>>> = {
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  pronouns: { autoCapitalize: 'none' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  links: { autoCapitalize: 'none', autoCorrect: false },
};
const TAG_KEYS: FieldKey[] = ['temperament', 'petSkills'];
const HALF_WIDTH_KEYS: FieldKey[] = [
  'pronouns',
  'location',
  'playingAge',
  'languages',
  'chest',
  'waist',
  'hips',
  'inseam',
  'clothingSize',
  'shoeSize',
  'hair',
  'eyes',
  'engagement',
  'monthlyViews',
  'breed',
  'petAge',
  'petHeight',
  'petWeight',
];

interface FieldsFormProps {
  form: Form;
  initialFields: Fields;
  initialUnits: UnitSystem;
  /** Receives the edited field, and all fields after the edit. */
  onChange(changes: Partial<Fields>, fields: Fields): void;
  onUnitsChange?(units: UnitSystem): void;
}

export function FieldsForm({ form, initialFields, initialUnits, onChange, onUnitsChange }: FieldsFormProps) {
  const { t } = useI18n();
  const [fields, setFields] = useState(initialFields);
  const [units, setUnits] = useState(initialUnits);

  function changeField<Key extends FieldKey>(key: Key, value: Fields[Key]) {
    const nextFields = { ...fields, [key]: value };
    setFields(nextFields);
    onChange({ [key]: value }, nextFields);
  }

  function changeUnits(nextUnits: UnitSystem) {
    setUnits(nextUnits);
    onUnitsChange?.(nextUnits);
  }

  return (
    <>
      <Notice icon="checkmark-circle-outline" message={t('presentation.autosave')} />
      {form.sections.map(({ name, keys }) => (
        <View key={name} className="gap-3 pt-3">
          <Text role="heading" variant="headline" className="self-start">
            {t(`presentation.section.${name}`)}
          </Text>
          {keys.some(isMeasurementKey) && <UnitsControl value={units} onChange={changeUnits} />}
          <View className="flex-row flex-wrap gap-3">
            {keys.map((key) => (
              <View
                key={key}
                className={HALF_WIDTH_KEYS.includes(key) ? 'min-w-32 grow basis-2/5 justify-end' : 'w-full'}
              >
                {isMeasurementKey(key) ? (
                  <MeasurementField
                    key={units}
                    label={t(`presentation.field.${key}`)}
                    units={listUnits(key, units)}
                    initialValue={fields[key]}
                    onChange={(value) => changeField(key, value)}
                  />
                ) : (
                  <TextField
                    label={t(`presentation.field.${key}`)}
                    hint={TAG_KEYS.includes(key) ? t('presentation.commaHint') : undefined}
                    value={fields[key]}
                    multiline={isLongTextKey(key)}
                    maxLength={isLongTextKey(key) ? undefined : MAX_SHORT_TEXT_LENGTH}
                    {...INPUT_PROPS[key]}
                    onChangeText={(text) => changeField(key, text)}
                  />
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
      {form.lists.map((key) => (
        <ListField key={key} listKey={key} initialRows={fields[key]} onChange={(rows) => changeField(key, rows)} />
      ))}
    </>
  );
}
