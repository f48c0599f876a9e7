import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button, CardSeparator, Header, LIST_CONTENT_STYLE, Screen, Section, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useWindowClass } from '@/hooks/use-window-class';

import { BriefIllustration } from './brief-illustration';
import { PasswordSheet, PasteSheet } from './import-sheets';
import { ImportErrorNotice, ImportIntro, PrivacyNote, ReadingState } from './import-states';
import { SourceButtons } from './source-buttons';
import { SourceRow } from './source-row';
import { useBriefImport } from './use-brief-import';

export function ImportScreen({ route }: ScreenProps<'BriefImport'>) {
  const { t } = useI18n();
  const { sources, error, reader, ...actions } = useBriefImport(route.params);
  const [isPasting, setIsPasting] = useState(false);
  const { isShort } = useWindowClass();
  const header = <Header title={t('brief.import.title')} leading="close" />;

  if (reader.isReading) {
    const footer = <Button label={t('common.action.cancel')} variant="secondary" onPress={reader.cancel} />;
    return (
      <Screen header={header} footer={footer}>
        <ReadingState progress={reader.pageProgress} remainingMs={reader.remainingMs} />
        {reader.passwordRequest && (
          <PasswordSheet
            key={reader.passwordRequest.fileName}
            request={reader.passwordRequest}
            onClose={reader.cancel}
          />
        )}
      </Screen>
    );
  }

  const errorNotice = error !== null && <ImportErrorNotice error={error} />;
  const sourceButtons = <SourceButtons onPick={actions.pickSources} onPaste={() => setIsPasting(true)} />;
  const pasteSheet = isPasting && (
    <PasteSheet
      onSubmit={(text) => {
        setIsPasting(false);
        actions.addText(text);
      }}
      onClose={() => setIsPasting(false)}
    />
  );

  if (sources.length === 0) {
    return (
      <Screen header={header}>
        <View className="grow justify-center gap-5 py-2">
          {!isShort && <BriefIllustration />}
          {!errorNotice && <ImportIntro title={t('brief.import.heading')} message={t('brief.import.intro')} />}
        </View>
        {errorNotice}
        {sourceButtons}
        <PrivacyNote />
        {pasteSheet}
      </Screen>
    );
  }

  const footer = (
    <>
      {errorNotice}
      <Button label={t('brief.import.read')} onPress={actions.readAll} />
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FlashList
        data={sources}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Text role="heading" variant="secondary" weight="semibold" color="textMuted" className="self-start pb-2">
            {t('brief.import.order')}
          </Text>
        }
        ListFooterComponent={
          <View className="pt-4">
            <Section title={t('brief.import.addMore')}>{sourceButtons}</Section>
          </View>
        }
        renderItem={({ item, index }) => (
          <SourceRow
            source={item}
            index={index}
            onMoveUp={() => actions.moveSourceUp(index)}
            onRemove={() => actions.removeSource(item)}
          />
        )}
      />
      {pasteSheet}
    </Screen>
  );
}
