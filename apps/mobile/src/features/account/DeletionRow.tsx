import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api';
import { useAccount } from '../../state';
import { EndSessionRow } from './EndSessionRow';
import { PublishedGamesToggle } from './PublishedGamesToggle';

export function DeletionRow(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const [removesGames, setRemovesGames] = useState(false);
  const userKind = useAccount() ? 'account' : 'guest';
  const text = t(`account.deletion.${userKind}`, { returnObjects: true });

  return (
    <EndSessionRow
      icon={Trash}
      isDestructive
      text={{ ...text, confirm: t('account.deletion.confirm') }}
      sendRequest={() => api.account.deleteUser(removesGames)}
    >
      <PublishedGamesToggle value={removesGames} onChange={setRemovesGames} />
    </EndSessionRow>
  );
}
