import { useState, type ReactNode } from 'react';

import { Button, Card, Notice, Sheet } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useI18n } from '@/hooks/use-i18n';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/hooks/use-toast';
import { generatePin } from '@/lib/rooms/pin';
import { ENDPOINTS } from '@/shared/api';
import type { Room, RoomSettings } from '@/shared/api/rooms';
import { ROOM_LIMITS } from '@/shared/cloud-limits';
import { DAY_MS } from '@/shared/units';

import { DEFAULT_EXPIRY_DAYS, DetailsFields, ExpiryField, PinField, type RoomDetails } from './room-fields';
import { useRoomPinActions } from './use-room-pin';

export type RoomSheetName = keyof typeof ROOM_SHEETS;

interface RoomSheetProps {
  room: Room;
  onClose(): void;
}

interface UpdateSheetProps extends RoomSheetProps {
  title: string;
  changes: Partial<RoomSettings>;
  isDismissible?: boolean;
  renderFields(showsErrors: boolean): ReactNode;
}

/** Saves `changes`, and stays open with the reason when the server does not take them. */
function UpdateSheet({ room, title, changes, isDismissible, renderFields, onClose }: UpdateSheetProps) {
  const { t, formatError } = useI18n();
  const { savePin } = useRoomPinActions();
  const [showsErrors, setShowsErrors] = useState(false);
  const update = useApiMutation(
    (callApi, body: Partial<RoomSettings>) => callApi('updateRoom', { params: { roomId: room.id }, body }),
    {
      showsErrorInline: true,
      onSuccess(updatedRoom, { pin }) {
        if (pin) {
          savePin(updatedRoom, pin);
          showToast({ message: t('rooms.pin.changed') });
        }
        onClose();
      },
    },
  );

  function submitChanges() {
    setShowsErrors(true);
    if (ENDPOINTS.updateRoom.body.safeParse(changes).success) update.mutate(changes);
  }

  return (
    <Sheet title={title} isDismissible={isDismissible} onClose={onClose}>
      {renderFields(showsErrors)}
      {update.error && <Notice tone="danger" message={formatError(update.error)} />}
      <Button label={t('common.action.save')} isLoading={update.isPending} onPress={submitChanges} />
    </Sheet>
  );
}

function PinSheet(props: RoomSheetProps) {
  const { t } = useI18n();
  const [pin, setPin] = useState(generatePin);
  return (
    <UpdateSheet
      {...props}
      title={t('rooms.pin.setNew')}
      changes={{ pin }}
      renderFields={(showsErrors) => (
        <PinField pin={pin} hint={t('rooms.pin.changeHint')} showsErrors={showsErrors} onChange={setPin} />
      )}
    />
  );
}

function ExpirySheet(props: RoomSheetProps) {
  const { t } = useI18n();
  const remainingDays = Math.ceil((Date.parse(props.room.expiresAt) - useNow().getTime()) / DAY_MS);
  const [expiryDays, setExpiryDays] = useState(
    remainingDays > 0 ? Math.min(remainingDays, ROOM_LIMITS.maxExpiryDays) : DEFAULT_EXPIRY_DAYS,
  );
  return (
    <UpdateSheet
      {...props}
      title={t('rooms.expiry.title')}
      changes={{ expiryDays }}
      renderFields={() => (
        <Card>
          <ExpiryField expiryDays={expiryDays} onChange={setExpiryDays} />
        </Card>
      )}
    />
  );
}

function DetailsSheet(props: RoomSheetProps) {
  const { t } = useI18n();
  const [changes, setChanges] = useState<Partial<RoomDetails>>({});
  return (
    <UpdateSheet
      {...props}
      title={t('rooms.form.edit')}
      changes={changes}
      isDismissible={Object.keys(changes).length === 0}
      renderFields={(showsErrors) => (
        <DetailsFields
          details={{ ...props.room, ...changes }}
          showsErrors={showsErrors}
          onChange={(newChanges) => setChanges((current) => ({ ...current, ...newChanges }))}
        />
      )}
    />
  );
}

export const ROOM_SHEETS = { pin: PinSheet, expiry: ExpirySheet, details: DetailsSheet };
