import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Deferred,
  Header,
  LIST_CONTENT_STYLE,
  ListRow,
  mergeClassNames,
  Screen,
  Sheet,
  Text,
} from '@/components/ui';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

import packageLicenses from './generated/licenses.json';

/** Works that ship inside a package, under a licence other than the package's. */
const EMBEDDED_LICENSES = [
  { name: 'FFmpeg (AAC encoder)', license: 'LGPL-2.1-or-later', text: '', url: 'https://ffmpeg.org/legal.html' },
  {
    name: 'Google ML Kit',
    license: 'ML Kit Terms of Service',
    text: '',
    url: 'https://developers.google.com/ml-kit/terms',
  },
  { name: 'Ionicons', license: 'MIT', text: '', url: 'https://github.com/ionic-team/ionicons' },
  { name: 'OpenSSL', license: 'Apache-2.0', text: '', url: 'https://www.openssl.org/source/license.html' },
];

const LICENSES = [
  ...EMBEDDED_LICENSES,
  ...packageLicenses.map((entry) => ({ ...entry, url: `https://www.npmjs.com/package/${entry.name}` })),
];

export function LicensesScreen() {
  const { t } = useI18n();
  const { system } = useServices();
  const reportError = useErrorReporter();
  const [openEntry, setOpenEntry] = useState<(typeof LICENSES)[number] | null>(null);
  return (
    <Screen isScrollable={false} header={<Header title={t('settings.licenses.title')} />}>
      <Deferred>
        <FlashList
          data={LICENSES}
          keyExtractor={(entry) => entry.name}
          renderItem={({ item, index }) => (
            <View
              className={mergeClassNames(
                'overflow-hidden border-x border-b border-border bg-surface',
                index === 0 && 'rounded-t-card border-t',
                index === LICENSES.length - 1 && 'rounded-b-card',
              )}
            >
              <ListRow title={item.name} subtitle={item.license} onPress={() => setOpenEntry(item)} />
            </View>
          )}
          contentContainerStyle={LIST_CONTENT_STYLE}
        />
      </Deferred>
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <Button
            variant="secondary"
            icon="open-outline"
            label={t('settings.licenses.website')}
            onPress={() => system.openUrl(openEntry.url).catch(reportError)}
          />
          <Text variant="secondary" color="textMuted">
            {openEntry.text || openEntry.license}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
