import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from 'valtio';

import { useServices } from '../../services';
import { useFeedback } from '../../ui';
import { createTableController, type TableController } from './state/tableController';
import type { PlayableSession } from './tableSession';
import type { MessageContext } from './text/formatMessage';

/** Follows `session` for as long as the caller is mounted. */
export function useTableController(session: PlayableSession): {
  controller: TableController;
  messageContext: MessageContext;
} {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const { paceScale } = useServices().timing;
  const [controller] = useState(() => createTableController(session, { feedback, paceScale }));
  useEffect(() => controller.start(), [controller]);

  const { players } = useSnapshot(session.state);
  const { seatIndex } = session.getUpdate().view.round;
  const messageContext = useMemo(
    () => ({ t, game: session.game, players, seatIndex }),
    [t, session, players, seatIndex],
  );
  return { controller, messageContext };
}
