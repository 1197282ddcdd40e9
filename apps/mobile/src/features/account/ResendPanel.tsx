import AtSign from 'lucide-react-native/icons/at-sign';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge, colors, ListRow, Panel } from '../../ui';

interface ResendPanelProps {
  remainingSeconds: number;
  isSending: boolean;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function ResendPanel(props: ResendPanelProps): ReactNode {
  const { t } = useTranslation();
  const { remainingSeconds: seconds, isSending } = props;

  function renderAccessory(): ReactNode {
    if (isSending) return <ActivityIndicator color={colors.accent} />;
    if (seconds > 0) return <Badge label={t('account.code.resendCountdown', { seconds })} />;
    return undefined;
  }

  return (
    <Panel title={t('account.code.help')}>
      <ListRow
        icon={RotateCw}
        label={t('account.code.resend')}
        description={t('account.code.resendHint')}
        accessory={renderAccessory()}
        onPress={seconds > 0 || isSending ? undefined : props.onResend}
      />
      <ListRow icon={AtSign} label={t('account.code.changeEmail')} onPress={props.onChangeEmail} />
    </Panel>
  );
}
