import { Header, ListRow, RowGroup, Screen, Section } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';

const SECTIONS = [
  {
    name: 'stays',
    topics: [
      { name: 'projects', icon: 'phone-portrait-outline' },
      { name: 'processing', icon: 'hardware-chip-outline' },
      { name: 'backups', icon: 'cloud-offline-outline' },
    ],
  },
  {
    name: 'sent',
    topics: [
      { name: 'account', icon: 'person-circle-outline' },
      { name: 'hosting', icon: 'paper-plane-outline' },
      { name: 'dna', icon: 'color-palette-outline' },
      { name: 'mlKit', icon: 'scan-outline' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useI18n();
  return (
    <Screen header={<Header title={t('settings.privacy.title')} />}>
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`settings.privacy.${section.name}`)}>
          <RowGroup>
            {section.topics.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`settings.privacy.${name}.title`)}
                subtitle={t(`settings.privacy.${name}.text`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
