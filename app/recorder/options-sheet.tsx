import { Card, RowGroup, Section, SegmentedControl, Sheet, SliderField, SwitchRow, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { TAKE_KINDS } from '@/lib/requirements/requirements';
import { RATIOS } from '@/shared/ratio';

import { FramingPicker } from './framing-picker';
import { COUNTDOWNS_SEC, updateRecorderSettings, useRecorderSettings } from './use-recorder-settings';
import type { Shot } from './use-shot';
import type { TakeReader } from './use-take-reader';

function ScaleSlider({ label, name }: { label: string; name: 'textScale' | 'speedScale' | 'pauseScale' }) {
  const { formatPercent } = useI18n();
  const value = useRecorderSettings((settings) => settings[name]);
  return (
    <SliderField
      label={label}
      value={value}
      formattedValue={formatPercent(value)}
      min={0.5}
      max={2}
      step={0.1}
      onChange={(scale) => updateRecorderSettings({ [name]: scale })}
    />
  );
}

function ScriptOptions({ isReaderOn }: { isReaderOn: boolean }) {
  const { t } = useI18n();
  const isTeleprompterOn = useRecorderSettings((settings) => settings.isTeleprompterOn);
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="reader-outline"
          title={t('recorder.options.teleprompter')}
          value={isTeleprompterOn}
          onChange={(isOn) => updateRecorderSettings({ isTeleprompterOn: isOn })}
        />
      </RowGroup>
      {(isTeleprompterOn || isReaderOn) && (
        <Card className="gap-1 pb-2">
          {isTeleprompterOn && <ScaleSlider name="textScale" label={t('recorder.options.textSize')} />}
          {isReaderOn ? (
            <ScaleSlider name="pauseScale" label={t('recorder.options.pauses')} />
          ) : (
            <ScaleSlider name="speedScale" label={t('recorder.options.speed')} />
          )}
        </Card>
      )}
    </>
  );
}

export function OptionsSheet({ shot, reader, onClose }: { shot: Shot; reader: TakeReader; onClose(): void }) {
  const { t } = useI18n();
  const { countdownSec, areSidesSwapped } = useRecorderSettings();
  return (
    <Sheet title={t('recorder.options.title')} onClose={onClose}>
      <SegmentedControl
        label={t('takes.kind')}
        options={TAKE_KINDS.map((kind) => ({ value: kind, label: t(`common.takeKind.${kind}`) }))}
        value={shot.kind}
        onChange={(kind) => shot.choose({ kind })}
      />
      <Section title={t('recorder.options.countdown')}>
        <SegmentedControl
          label={t('recorder.options.countdown')}
          options={COUNTDOWNS_SEC.map((seconds) => ({ value: seconds, label: t('recorder.seconds', { seconds }) }))}
          value={countdownSec}
          onChange={(seconds) => updateRecorderSettings({ countdownSec: seconds })}
        />
      </Section>
      <Section title={t('recorder.options.framing')}>
        <SegmentedControl
          label={t('recorder.options.framing')}
          options={RATIOS.map((ratio) => ({ value: ratio, label: ratio }))}
          value={shot.ratio}
          onChange={(ratio) => shot.choose({ ratio })}
        />
        <FramingPicker value={shot.framing} onChange={(framing) => shot.choose({ framing })} />
        <Text variant="secondary" weight="semibold" color="accentText" className="text-center">
          {t(`common.framing.${shot.framing}`)}
        </Text>
      </Section>
      {shot.kind === 'scene' && reader.lines.length > 0 && <ScriptOptions isReaderOn={reader.isOn} />}
      {shot.orientation === 'landscape' && (
        <RowGroup>
          <SwitchRow
            icon="swap-horizontal"
            title={t('recorder.options.swapSides')}
            subtitle={t('recorder.options.swapSidesHint')}
            value={areSidesSwapped}
            onChange={(isSwapped) => updateRecorderSettings({ areSidesSwapped: isSwapped })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
