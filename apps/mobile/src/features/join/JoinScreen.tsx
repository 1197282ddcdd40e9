import {
  normalizeTableCodeInput,
  parseTableCode,
  TABLE_CODE_LENGTH,
  type JoinTableResponse,
} from '@card-table/protocol';
import { Camera } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import Tablet from 'lucide-react-native/icons/tablet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '../../api';
import { Button, Panel, ScreenHeader, showToast, SplitScreen, ToggleRow } from '../../ui';
import { openTable, useTakeSeat } from '../lobby';
import { CodePanel } from './CodePanel';
import { QrScanner } from './QrScanner';
import { ScanPanel } from './ScanPanel';

type CameraState = 'closed' | 'open' | 'denied';

/** Returns the table of the match that keeps the player from joining another. */
function getBlockingTableId(error: Error | null): string | null {
  if (!(error instanceof ApiError) || error.code !== 'alreadyInMatch') return null;
  return typeof error.params.tableId === 'string' ? error.params.tableId : null;
}

/** Joins as soon as the code is complete, whether it was typed, pasted, scanned or in a link. */
export function JoinScreen({ linkCode = '' }: { linkCode?: string }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [code, setCode] = useState(normalizeTableCodeInput(linkCode));
  const [cameraState, setCameraState] = useState<CameraState>('closed');
  const [isDisplay, setIsDisplay] = useState(false);
  const { takeSeat, isPending, error, reset } = useTakeSeat((api, tableCode: string) =>
    isDisplay
      ? api.request<JoinTableResponse>('POST', '/tables/displays', { code: tableCode })
      : api.joinTable({ code: tableCode, canWait: true }),
  );
  const isCodeValid = parseTableCode(code) !== null;
  const blockingTableId = getBlockingTableId(error);

  function submitCode(submittedCode: string): void {
    if (parseTableCode(submittedCode) === null) reset();
    else takeSeat(submittedCode);
  }

  function changeCode(newCode: string): void {
    setCode(newCode);
    submitCode(newCode);
  }

  async function openScanner(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setCameraState(granted ? 'open' : 'denied');
  }

  function getFieldError(): string | null {
    if (code.length === TABLE_CODE_LENGTH && !isCodeValid) return t('join.invalidCode');
    return error && getErrorMessage(error);
  }

  const submitInitialCode = useEffectEvent(() => submitCode(code));
  useEffect(() => submitInitialCode(), []);

  if (cameraState === 'open' && isFocused) {
    return (
      <QrScanner
        onScan={(scannedCode) => {
          setCameraState('closed');
          changeCode(scannedCode);
        }}
        onUnavailable={() => {
          setCameraState('closed');
          showToast({ message: t('join.scanner.unavailable'), tone: 'danger' });
        }}
        onClose={() => setCameraState('closed')}
      />
    );
  }

  return (
    <SplitScreen
      header={<ScreenHeader title={t('join.title')} />}
      footer={
        blockingTableId === null ? (
          <Button
            label={t(isDisplay ? 'gameNight.display.submit' : 'join.submit')}
            isDisabled={!isCodeValid}
            isLoading={isPending}
            onPress={() => submitCode(code)}
          />
        ) : (
          <Button label={t('join.returnToGame')} onPress={() => openTable(blockingTableId)} />
        )
      }
      first={
        <CodePanel
          code={code}
          errorMessage={getFieldError()}
          onChange={changeCode}
          onSubmit={() => submitCode(code)}
        />
      }
      second={
        <>
          <ScanPanel isCameraDenied={cameraState === 'denied'} onScan={() => void openScanner()} />
          <Panel>
            <ToggleRow
              icon={Tablet}
              label={t('gameNight.display.toggle')}
              description={t('gameNight.display.toggleHint')}
              value={isDisplay}
              onChange={(value) => {
                setIsDisplay(value);
                reset();
              }}
            />
          </Panel>
        </>
      }
    />
  );
}
