import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { EmailHint } from '@/app/export/email-hint';
import { formatExportDetails, getPicturePath } from '@/app/export/export-details';
import { ExportSheet } from '@/app/export/export-sheet';
import { ProgressRing } from '@/app/export/progress-ring';
import { RatioThumbnail } from '@/app/export/ratio-thumbnail';
import { useExportActions } from '@/app/export/use-export-actions';
import { toWrappableName } from '@/lib/file-name/wrappable-name';
import type { ScreenProps } from '@/app/navigation/routes';
import { ProjectAttachments } from '@/app/presentation';
import { Button, Card, Deferred, Header, IconButton, ListRow, RowGroup, Screen, Text } from '@/components/ui';
import { getProjectCheck } from '@/db/project-check';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { useNow } from '@/hooks/use-now';
import { useSettings } from '@/hooks/use-settings';
import type { CheckLine } from '@/lib/check/check-types';
import { getWorstStatus } from '@/lib/check/project-check';

import { CheckRow } from './check-row';
import { SubmitRow } from './submit-row';

const STATUS_ORDER = { fail: 0, warn: 1, pass: 2 };

const getLineKey = (line: CheckLine) =>
  line.kind === 'item' ? line.item.id : `${line.kind}-${'file' in line ? line.file.id : ''}`;

/** An item that the user ticks keeps its position, so it does not move from under the finger. */
const getLineRank = (line: CheckLine) => STATUS_ORDER[line.kind === 'item' && !line.isMeasured ? 'warn' : line.status];

function CheckSummary({ lines }: { lines: CheckLine[] }) {
  const { t, formatNumber } = useI18n();
  const status = getWorstStatus(lines);
  const passCount = lines.filter((line) => line.status === 'pass').length;
  const title = t(`exporting.check.summary.${status}`);
  const message =
    status === 'pass'
      ? t('exporting.check.allPassed')
      : t('exporting.check.issues', { count: lines.length - passCount });
  // The check stays mounted under the screen that a fix opens.
  useAnnouncement(useIsFocused() ? `${title}. ${message}` : undefined);
  return (
    <Card className="flex-row items-center gap-4">
      <ProgressRing size={72} fraction={passCount / lines.length} color={status === 'fail' ? 'danger' : 'success'}>
        <Text weight="bold" isTabular maxFontSizeMultiplier={1.1}>
          {`${formatNumber(passCount)}/${formatNumber(lines.length)}`}
        </Text>
      </ProgressRing>
      <View className="flex-1 items-start">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {message}
        </Text>
      </View>
    </Card>
  );
}

export function RequirementCheckScreen({ route, navigation }: ScreenProps<'RequirementCheck'>) {
  const i18n = useI18n();
  const { t } = i18n;
  const actions = useExportActions();
  const now = useNow();
  const request = { ...route.params, now, performerName: useSettings((settings) => settings.performerName) };
  const check = useLocalQuery(['projectCheck', request], (database) => getProjectCheck(database, request));
  const [openId, setOpenId] = useState<string | null>(null);
  const { projectId, lines, exports, requirements } = check;
  const sortedLines = [...lines].sort((first, second) => getLineRank(first) - getLineRank(second));
  const openFile = exports.find(({ id }) => id === openId);
  const hasExports = exports.length > 0;

  const saveButton = hasExports && (
    <IconButton
      icon="folder-outline"
      label={t('exporting.history.saveToDirectory')}
      onPress={() => actions.saveToDirectory(exports)}
    />
  );
  const footer = hasExports ? (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={t('exporting.check.addToRoom')}
        className="grow"
        onPress={() => actions.addToRoom(exports)}
      />
      <Button
        icon="share-outline"
        label={t(getWorstStatus(lines) === 'fail' ? 'exporting.check.shareAnyway' : 'common.action.share')}
        isLoading={actions.isSharing}
        className="grow"
        onPress={() => actions.share(exports)}
      />
    </View>
  ) : (
    <Button label={t('exporting.history.create')} onPress={() => navigation.navigate('Export', { projectId })} />
  );

  return (
    <Screen header={<Header title={t('exporting.check.title')} trailing={saveButton} />} footer={footer}>
      <CheckSummary lines={lines} />
      <Deferred>
        <RowGroup>
          {sortedLines.map((line) => (
            <CheckRow key={getLineKey(line)} line={line} check={check} now={now} />
          ))}
        </RowGroup>
        {hasExports && (
          <RowGroup>
            {exports.map((file) => (
              <ListRow
                key={file.id}
                title={formatExportDetails(file, i18n)}
                subtitle={toWrappableName(file.fileName)}
                leading={<RatioThumbnail path={getPicturePath(file)} aspectRatio={file.width / file.height} />}
                onPress={() => setOpenId(file.id)}
              />
            ))}
          </RowGroup>
        )}
        <ProjectAttachments projectId={projectId} />
        {!!requirements.submitTo && <SubmitRow address={requirements.submitTo} />}
        <EmailHint exportedFiles={exports} />
      </Deferred>
      {openFile && (
        <ExportSheet file={openFile} actions={actions} onShare={actions.share} onClose={() => setOpenId(null)} />
      )}
    </Screen>
  );
}
