import { useEffect, useState } from 'react';

import { useHostingBlockers } from '@/app/account';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button, Card, Deferred, Header, Notice, Screen } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import { useSettings } from '@/hooks/use-settings';
import { generatePin } from '@/lib/rooms/pin';
import { roomSettingsSchema, type RoomSettings } from '@/shared/api/rooms';
import { ROOM_LIMITS } from '@/shared/cloud-limits';

import { PermissionRows } from './permission-rows';
import { DEFAULT_EXPIRY_DAYS, DetailsFields, ExpiryField, PinField } from './room-fields';
import { ShareIntro } from './share-intro';
import { useRoomPinActions } from './use-room-pin';
import { useUploadableExports } from './use-uploadable-exports';

/** Fills the form from the project of the first export, if the room is made for one. */
function useInitialSettings(exportIds: string[] | undefined): RoomSettings {
  const performerName = useSettings((settings) => settings.performerName);
  const [source] = useUploadableExports({ exportIds: exportIds ?? [] });
  const [initialSettings] = useState(() => ({
    title: source?.projectTitle ?? '',
    performerName: performerName.slice(0, ROOM_LIMITS.maxNameLength),
    role: source?.role.slice(0, ROOM_LIMITS.maxNameLength) ?? '',
    expiryDays: DEFAULT_EXPIRY_DAYS,
    pin: generatePin(),
    notesEnabled: true,
    downloadEnabled: false,
  }));
  return initialSettings;
}

export function NewRoomScreen({ navigation, route }: ScreenProps<'NewRoom'>) {
  const { t, formatError } = useI18n();
  const exportIds = route.params?.exportIds;
  const canHost = useHostingBlockers().length === 0;
  const { savePin } = useRoomPinActions();
  const initialSettings = useInitialSettings(exportIds);
  const [settings, setSettings] = useState(initialSettings);
  const [showsErrors, setShowsErrors] = useState(false);
  const changeSettings = (changes: Partial<RoomSettings>) => setSettings((current) => ({ ...current, ...changes }));

  const creation = useApiMutation((callApi, body: RoomSettings) => callApi('createRoom', { body }), {
    showsErrorInline: true,
    onSuccess: (room, { pin }) => savePin(room, pin),
  });
  const roomId = creation.data?.id;

  // The screen leaves in an effect, after the render in which the guard has let go.
  useDiscardGuard(settings !== initialSettings && !roomId);
  useEffect(() => {
    if (!roomId) return;
    if (exportIds) navigation.replace('ChooseVideos', { roomId, exportIds });
    else navigation.replace('Room', { roomId });
  }, [roomId, exportIds, navigation]);

  function submitSettings() {
    setShowsErrors(true);
    if (roomSettingsSchema.safeParse(settings).success) creation.mutate(settings);
  }

  const header = <Header title={t('rooms.newRoom')} leading="close" />;
  if (!canHost) {
    return (
      <Screen header={header}>
        <ShareIntro />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          {creation.error && <Notice tone="danger" message={formatError(creation.error)} />}
          <Button label={t('rooms.form.create')} isLoading={creation.isPending} onPress={submitSettings} />
        </>
      }
    >
      <Deferred>
        <DetailsFields details={settings} showsErrors={showsErrors} onChange={changeSettings} />
        <PinField
          pin={settings.pin}
          hint={t('rooms.pin.hint')}
          showsErrors={showsErrors}
          onChange={(pin) => changeSettings({ pin })}
        />
        <Card>
          <ExpiryField expiryDays={settings.expiryDays} onChange={(expiryDays) => changeSettings({ expiryDays })} />
        </Card>
        <PermissionRows permissions={settings} onChange={changeSettings} />
      </Deferred>
    </Screen>
  );
}
