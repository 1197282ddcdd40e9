import type { Game } from '@card-table/engine';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getGameText } from '../../i18n';
import { Columns, Panel, SegmentedControl, spacing, Text, useWindowLayout } from '../../ui';
import { GameRules } from './GameRules';
import { IconLine } from './IconLine';

const SECTION_IDS = ['overview', 'rules', 'tips'] as const;

function Overview({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { appHandles, leftToYou } = getGameText(game.id);
  return (
    <Panel title={t('gamePage.appHandles')}>
      {appHandles.map((text) => (
        <IconLine key={text} icon={Check} iconColor="success" text={text} />
      ))}
      <Text variant="overline" color="textMuted" role="heading" style={styles.subheading}>
        {t('gamePage.leftToYou')}
      </Text>
      {leftToYou.map((text) => (
        <IconLine key={text} icon={MessageCircle} iconColor="accent" text={text} />
      ))}
    </Panel>
  );
}

function Tips({ game, title }: { game: Game; title?: string }): ReactNode {
  return (
    <Panel title={title} style={styles.tips}>
      {getGameText(game.id).tips.map((text) => (
        <IconLine key={text} icon={Lightbulb} iconColor="accent" text={text} />
      ))}
    </Panel>
  );
}

function SectionTabs({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const [sectionId, setSectionId] = useState<(typeof SECTION_IDS)[number]>('overview');

  return (
    <>
      <SegmentedControl
        kind="tabs"
        accessibilityLabel={t('gamePage.sections.label')}
        options={SECTION_IDS.map((id) => ({ value: id, label: t(`gamePage.sections.${id}`) }))}
        value={sectionId}
        onChange={setSectionId}
      />
      {sectionId === 'overview' && <Overview game={game} />}
      {sectionId === 'rules' && (
        <Panel>
          <GameRules game={game} />
        </Panel>
      )}
      {sectionId === 'tips' && <Tips game={game} />}
    </>
  );
}

/** The overview, rules and tips of a game: all at once on a tablet, in tabs on a phone. */
export function GameSections({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  if (!isTablet) return <SectionTabs game={game} />;

  return (
    <Columns
      left={
        <>
          <Overview game={game} />
          <Tips game={game} title={t('gamePage.sections.tips')} />
        </>
      }
      right={
        <Panel title={t('gamePage.sections.rules')}>
          <GameRules game={game} />
        </Panel>
      }
    />
  );
}

const styles = StyleSheet.create({
  subheading: { marginTop: spacing.sm },
  tips: { gap: spacing.lg },
});
