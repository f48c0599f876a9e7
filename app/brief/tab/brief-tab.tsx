import { useState } from 'react';
import { View } from 'react-native';

import { AddFieldSheet, FieldGrid } from '@/app/brief/fields/field-grid';
import { FieldSheet } from '@/app/brief/fields/field-sheet';
import { BriefIllustration } from '@/app/brief/import/brief-illustration';
import { useRootNavigation } from '@/app/navigation/stack';
import { NextStepButton, ProjectMenu } from '@/app/projects';
import { ProjectHeader } from '@/components/project-header';
import { Deferred, EmptyState, ListRow, RowGroup, Screen, Section, Text } from '@/components/ui';
import { findBriefPreview, getReviewValues, updateReviewValues } from '@/db/briefs';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import { useProject } from '@/hooks/use-project';
import {
  DELIVERY_FIELDS,
  hasValue,
  REVIEW_FIELDS,
  TAPE_FIELDS,
  type ReviewField,
  type ReviewValues,
} from '@/lib/review/review-values';

import { ChecklistSection } from './checklist-section';
import { DeadlineCard } from './deadline-card';

const PREVIEW_LENGTH = 400;
const GRID_FIELDS = TAPE_FIELDS.filter((field) => field !== 'deadline');

export function BriefTab({ projectId }: { projectId: string }) {
  const { t } = useI18n();
  const navigation = useRootNavigation();
  const project = useProject(projectId);
  const values = useLocalQuery(['reviewValues', projectId], (database) => getReviewValues(database, projectId));
  const preview = useLocalQuery(['briefPreview', projectId], (database) =>
    findBriefPreview(database, projectId, PREVIEW_LENGTH),
  );
  const [editedField, setEditedField] = useState<ReviewField | null>(null);
  const [isAddingField, setIsAddingField] = useState(false);
  const update = useLocalMutation(
    ({ database }, changes: Partial<ReviewValues>) => updateReviewValues(database, projectId, changes),
    { onSuccess: () => setEditedField(null) },
  );
  const openImport = () => navigation.navigate('BriefImport', { projectId });
  const hasDetails = REVIEW_FIELDS.some((field) => field !== 'title' && hasValue(values, field));
  const isEmpty = preview === null && !hasDetails && values.checklist.length === 0;
  const menu = project && (
    <ProjectMenu
      projectId={projectId}
      title={project.title}
      isArchived={project.archivedAt !== null}
      onDelete={() => navigation.goBack()}
    />
  );

  return (
    <Screen
      header={<ProjectHeader projectId={projectId} trailing={menu} />}
      footer={isEmpty ? undefined : <NextStepButton projectId={projectId} />}
    >
      {isEmpty ? (
        <EmptyState
          illustration={<BriefIllustration />}
          title={t('brief.tab.emptyTitle')}
          message={t('brief.import.intro')}
          action={{ label: t('brief.import.title'), onPress: openImport }}
          secondaryAction={{ label: t('brief.tab.enterByHand'), onPress: () => setIsAddingField(true) }}
        />
      ) : (
        <>
          {values.deadline && (
            <DeadlineCard projectId={projectId} deadline={values.deadline} onPress={() => setEditedField('deadline')} />
          )}
          <Deferred>
            <Section title={t('brief.tab.requirements')}>
              <FieldGrid
                fields={GRID_FIELDS}
                values={values}
                onPress={setEditedField}
                onAdd={() => setIsAddingField(true)}
              />
            </Section>
            <ChecklistSection
              projectId={projectId}
              values={values}
              onChange={(checklist) => update.mutate({ checklist })}
            />
            <Section title={t('brief.tab.delivery')}>
              <FieldGrid fields={DELIVERY_FIELDS} values={values} onPress={setEditedField} />
            </Section>
            <Section title={t('brief.tab.originalText')}>
              <RowGroup>
                {preview !== null && (
                  <View className="p-3.5">
                    <Text numberOfLines={5}>{preview.replace(/\n\s*\n/g, '\n')}</Text>
                  </View>
                )}
                {preview !== null && (
                  <ListRow
                    icon="reader-outline"
                    title={t('brief.tab.readAll')}
                    onPress={() => navigation.navigate('BriefText', { projectId })}
                  />
                )}
                <ListRow icon="add" title={t('brief.tab.addText')} onPress={openImport} />
              </RowGroup>
            </Section>
          </Deferred>
        </>
      )}
      {isAddingField && (
        <AddFieldSheet values={values} onChoose={setEditedField} onClose={() => setIsAddingField(false)} />
      )}
      {editedField && (
        <FieldSheet field={editedField} values={values} onSave={update.mutate} onClose={() => setEditedField(null)} />
      )}
    </Screen>
  );
}
