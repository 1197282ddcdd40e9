import type { Game } from '@card-table/engine';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getGameText } from '../../i18n';
import { Columns, Panel, SegmentedControl, spacing, Text, useWindowLayout } from '../../ui';
import { GameRules } from './GameRules';
import type { CustomSubject, GameSubject } from './gameSubject';
import { IconLine } from './IconLine';
import { RuleDifferences } from './RuleDifferences';

const SECTION_IDS = ['overview', 'rules', 'tips'] as const;

export type SectionId = (typeof SECTION_IDS)[number];

export interface GameSectionsProps {
  subject: GameSubject;
  sectionId: SectionId;
  onSelectSection: (sectionId: SectionId) => void;
}

function ClassicOverview({ game }: { game: Game }): ReactNode {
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

function CustomOverview({ game, custom }: { game: Game; custom: CustomSubject }): ReactNode {
  const { t } = useTranslation();
  const { notes, rules } = custom.customGame;
  return (
    <>
      {notes !== '' && (
        <Panel title={t('gamePage.custom.notes')}>
          <Text>{notes}</Text>
        </Panel>
      )}
      <Panel title={t('editor.preview.changesTitle', { base: getGameText(game.id).name })}>
        <RuleDifferences customRules={rules} />
      </Panel>
      <Panel title={t('gamePage.appHandles')}>
        <IconLine icon={Check} iconColor="success" text={t('gamePage.custom.appHandles')} />
      </Panel>
    </>
  );
}

function Overview({ game, custom }: GameSubject): ReactNode {
  return custom ? <CustomOverview game={game} custom={custom} /> : <ClassicOverview game={game} />;
}

/** A custom game shows only its author's tips, since the base's may not hold under its rules. */
function Tips({ game, custom, title }: GameSubject & { title?: string }): ReactNode {
  const { t } = useTranslation();
  const { tips } = custom?.customGame ?? getGameText(game.id);
  return (
    <Panel title={title} style={styles.tips}>
      {tips.length === 0 && <Text color="textSecondary">{t('gamePage.custom.noTips')}</Text>}
      {tips.map((text, index) => (
        <IconLine key={index} icon={Lightbulb} iconColor="accent" text={text} />
      ))}
    </Panel>
  );
}

function SectionTabs({ subject, sectionId, onSelectSection }: GameSectionsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SegmentedControl
        kind="tabs"
        accessibilityLabel={t('gamePage.sections.label')}
        options={SECTION_IDS.map((id) => ({ value: id, label: t(`gamePage.sections.${id}`) }))}
        value={sectionId}
        onChange={onSelectSection}
      />
      {sectionId === 'overview' && <Overview {...subject} />}
      {sectionId === 'rules' && (
        <Panel>
          <GameRules game={subject.game} customGame={subject.custom?.customGame} />
        </Panel>
      )}
      {sectionId === 'tips' && <Tips {...subject} />}
    </>
  );
}

/** The overview, rules and tips of a game: all at once on a tablet, in tabs on a phone. */
export function GameSections(props: GameSectionsProps): ReactNode {
  const { subject } = props;
  const { t } = useTranslation();
  const { isTablet } = useWindowLayout();
  if (!isTablet) return <SectionTabs {...props} />;

  return (
    <Columns
      left={
        <>
          <Overview {...subject} />
          <Tips {...subject} title={t('gamePage.sections.tips')} />
        </>
      }
      right={
        <Panel title={t('gamePage.sections.rules')}>
          <GameRules game={subject.game} customGame={subject.custom?.customGame} />
        </Panel>
      }
    />
  );
}

const styles = StyleSheet.create({
  subheading: { marginTop: spacing.sm },
  tips: { gap: spacing.lg },
});
