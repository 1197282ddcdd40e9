import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyGame } from '../myGames/myGame';
import { StatusNote } from '../myGames/StatusNote';

/** Says what saving will do to a submitted game, or what the moderator asked for. */
export function EditorNotice({ myGame }: { myGame: MyGame | null }): ReactNode {
  const { t } = useTranslation();
  const reason = myGame?.serverGame?.rejectReason;
  if (reason) {
    return <StatusNote icon={Info} isProblem text={t('myGames.notes.rejected', { reason })} />;
  }
  if (myGame?.status !== 'pending' && myGame?.status !== 'published') return null;
  return <StatusNote icon={Info} text={t(`editor.notices.${myGame.status}`)} />;
}
