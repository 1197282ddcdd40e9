import Bot from 'lucide-react-native/icons/bot';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../ui';

interface VacatedSeatsSheetProps {
  seatCount: number;
  vacatedCount: number;
  onChoose: (dropsVacatedSeats: boolean) => void;
  onClose: () => void;
}

export function VacatedSeatsSheet(props: VacatedSeatsSheetProps): ReactNode {
  const { seatCount, vacatedCount, onChoose, onClose } = props;
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('gameNight.rematch.vacated.title', { count: vacatedCount })}
      subtitle={t('gameNight.rematch.vacated.message')}
      onClose={onClose}
    >
      <Button
        label={t('gameNight.rematch.vacated.withBots', { count: vacatedCount })}
        icon={Bot}
        onPress={() => onChoose(false)}
      />
      <Button
        label={t('gameNight.rematch.vacated.withFewerSeats', { count: seatCount - vacatedCount })}
        variant="secondary"
        icon={Users}
        onPress={() => onChoose(true)}
      />
    </Sheet>
  );
}
