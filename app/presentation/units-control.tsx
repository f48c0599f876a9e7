import { SegmentedControl } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { UNIT_SYSTEMS, type UnitSystem } from '@/lib/presentation/options';

export function UnitsControl(props: { value: UnitSystem; onChange(units: UnitSystem): void }) {
  const { t } = useI18n();
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`presentation.style.${value}`) }));
  return <SegmentedControl label={t('presentation.style.units')} options={options} {...props} />;
}
