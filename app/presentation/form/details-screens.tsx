import type { ReactNode } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useRootNavigation } from '@/app/navigation/stack';
import { getPerformerDetails, savePerformerDetails, withPerformerName } from '@/app/presentation/performer-details';
import { usePresentation, useRegionCode } from '@/app/presentation/use-presentations';
import { Button, Deferred, Header, Screen } from '@/components/ui';
import { findLatestPresentation, updatePresentation } from '@/db/presentations';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { PERFORMER_FORM, TEMPLATE_FORMS } from '@/lib/presentation/forms';
import { getRegionalDefaults } from '@/lib/presentation/options';

import { FieldsForm } from './fields-form';
import { useAutosave } from './use-autosave';

function FormScreen({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button label={t('common.action.done')} onPress={() => navigation.goBack()} />}
    >
      <Deferred>{children}</Deferred>
    </Screen>
  );
}

export function PresentationDetailsScreen({ route }: ScreenProps<'PresentationDetails'>) {
  const { t } = useI18n();
  const { presentationId } = route.params;
  const presentation = usePresentation(presentationId);
  const autosave = useAutosave();
  if (!presentation) return null;
  return (
    <FormScreen title={t('presentation.details')}>
      <FieldsForm
        form={TEMPLATE_FORMS[presentation.template]}
        initialFields={withPerformerName(presentation.fields)}
        initialUnits={presentation.units}
        onChange={(changes, fields) =>
          autosave((database) => {
            updatePresentation(database, presentationId, { fields });
            return savePerformerDetails(database, changes);
          })
        }
        onUnitsChange={(units) => autosave((database) => updatePresentation(database, presentationId, { units }))}
      />
    </FormScreen>
  );
}

export function PerformerDetailsScreen() {
  const { t } = useI18n();
  const regionCode = useRegionCode();
  const latestPresentation = useLocalQuery(['latestPresentation'], findLatestPresentation);
  const autosave = useAutosave();
  return (
    <FormScreen title={t('presentation.performerDetails')}>
      <FieldsForm
        form={PERFORMER_FORM}
        initialFields={getPerformerDetails()}
        initialUnits={(latestPresentation ?? getRegionalDefaults(regionCode)).units}
        onChange={(changes) => autosave((database) => savePerformerDetails(database, changes))}
      />
    </FormScreen>
  );
}
