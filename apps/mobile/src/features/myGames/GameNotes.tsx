import type { ErrorDetail } from '@card-table/protocol';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '../../api';
import { createUuid } from '../../api/createUuid';
import { useServices } from '../../services';
import { moveDraftToCopy, setDraftRefusal } from './libraryActions';
import type { MyGame } from './myGame';
import { StatusNote } from './StatusNote';

function RefusalNote({ id, refusal }: { id: string; refusal: ErrorDetail }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  if (refusal.code === 'draftConflict') {
    const keepBoth = (): void => moveDraftToCopy(id, createUuid(services));
    const action = { label: t('myGames.refusal.keepBoth'), onPress: keepBoth };
    return (
      <StatusNote
        icon={CloudAlert}
        isProblem
        text={t('myGames.refusal.conflict')}
        action={action}
      />
    );
  }
  const reason = getErrorMessage(new ApiError(refusal.code, refusal.params));
  return (
    <StatusNote
      icon={CloudAlert}
      isProblem
      text={t('myGames.refusal.other', { reason })}
      action={{ label: t('common.retry'), onPress: () => setDraftRefusal(id, null) }}
    />
  );
}

/** What the author needs to know about a game besides its status. */
export function GameNotes({
  myGame,
  isOffline,
}: {
  myGame: MyGame;
  isOffline: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { id, status, serverGame, refusal } = myGame;
  const reason = serverGame?.rejectReason;
  const liveVersion = serverGame?.liveVersion;

  return (
    <>
      {refusal && <RefusalNote id={id} refusal={refusal} />}
      {status === 'rejected' && reason && (
        <StatusNote icon={MessageSquare} isProblem text={t('myGames.notes.rejected', { reason })} />
      )}
      {liveVersion?.status === 'hidden' && (
        <StatusNote icon={EyeOff} isProblem text={t('myGames.notes.hidden')} />
      )}
      {status === 'pending' && <StatusNote icon={Hourglass} text={t('myGames.notes.pending')} />}
      {liveVersion?.status === 'published' && status !== 'published' && (
        <StatusNote
          icon={Globe}
          text={t('myGames.notes.liveVersion', { version: liveVersion.version })}
        />
      )}
      {myGame.workingCopy && <StatusNote icon={Pencil} text={t('myGames.notes.unsavedChanges')} />}
      {myGame.isUnsent && !refusal && isOffline && (
        <StatusNote icon={CloudOff} text={t('myGames.notes.unsent')} />
      )}
    </>
  );
}
