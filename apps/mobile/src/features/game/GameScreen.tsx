import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BackButton,
  colors,
  FooterFade,
  ScreenFooter,
  ScreenHeader,
  sizes,
  spacing,
  useWindowLayout,
} from '../../ui';
import { ReportGameButton } from '../community/ReportGame';
import { GameActions } from './GameActions';
import { GameBanner } from './GameBanner';
import { GameIntroduction } from './GameIntroduction';
import { GameSections, type GameSectionsProps, type SectionId } from './GameSections';
import { getSubjectName, type GameSubject } from './gameSubject';

const MAX_CARD_WIDTH = 130;
// The banner's card width, as fractions of the window.
const CARD_WIDTH_PER_WINDOW_WIDTH = 0.225;
const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.115;
const SPLIT_CARD_WIDTH_PER_WINDOW_WIDTH = 0.078;
const SCROLL_EVENT_INTERVAL_MS = 32;

function ReportAction({ custom }: GameSubject): ReactNode {
  return custom?.myGame === null && <ReportGameButton id={custom.customGame.id} variant="onMat" />;
}

function BannerButtons(subject: GameSubject): ReactNode {
  return (
    <View style={styles.bannerButtons}>
      <BackButton variant="onMat" />
      <ReportAction {...subject} />
    </View>
  );
}

/** One scrolling page. An opaque header replaces the banner as that scrolls away. */
function StackedLayout(props: GameSectionsProps): ReactNode {
  const { subject } = props;
  const top = Math.max(useSafeAreaInsets().top, spacing.md);
  const { width, height, sideMargin } = useWindowLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  const margins = { paddingHorizontal: sideMargin };
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    width * CARD_WIDTH_PER_WINDOW_WIDTH,
    height * CARD_WIDTH_PER_WINDOW_HEIGHT,
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.header, margins, { paddingTop: top }, isScrolled && styles.opaque]}>
        {isScrolled ? (
          <ScreenHeader title={getSubjectName(subject)} right={<ReportAction {...subject} />} />
        ) : (
          <BannerButtons {...subject} />
        )}
      </View>
      <ScrollView
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > cardWidth)}
      >
        <GameBanner
          game={subject.game}
          cardWidth={cardWidth}
          paddingTop={top + sizes.touchTarget}
        />
        <View style={[styles.content, margins]}>
          <GameIntroduction {...subject} />
          <GameSections {...props} />
        </View>
      </ScrollView>
      <ScreenFooter>
        <GameActions {...subject} />
      </ScreenFooter>
    </View>
  );
}

/** For a phone in landscape: the cover and the actions beside the text. */
function SplitLayout(props: GameSectionsProps): ReactNode {
  const { subject } = props;
  const insets = useSafeAreaInsets();
  const { width, sideMargin } = useWindowLayout();
  const paddingTop = Math.max(insets.top, spacing.lg);
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const leftMargins = { paddingLeft: sideMargin, paddingRight: spacing.lg };
  const rightMargins = { paddingLeft: spacing.lg, paddingRight: sideMargin };

  return (
    <View style={[styles.screen, styles.split]}>
      <View style={[styles.header, styles.coverHeader, leftMargins, { paddingTop }]}>
        <BannerButtons {...subject} />
      </View>
      <View style={[styles.pane, styles.coverPane]}>
        <ScrollView>
          <GameBanner
            game={subject.game}
            cardWidth={width * SPLIT_CARD_WIDTH_PER_WINDOW_WIDTH}
            paddingTop={paddingTop + spacing.md}
            paddingLeft={sideMargin}
          />
          <View style={[styles.content, leftMargins]}>
            <GameIntroduction {...subject} />
          </View>
        </ScrollView>
        <View style={[leftMargins, { paddingTop: spacing.xs, paddingBottom }]}>
          <FooterFade />
          <GameActions {...subject} />
        </View>
      </View>
      <ScrollView
        style={styles.pane}
        contentContainerStyle={[styles.content, rightMargins, { paddingTop, paddingBottom }]}
      >
        <GameSections {...props} />
      </ScrollView>
    </View>
  );
}

export function GameScreen(subject: GameSubject): ReactNode {
  const { isShort, isWide } = useWindowLayout();
  // Held here, since a rotation replaces the layout.
  const [sectionId, setSectionId] = useState<SectionId>('overview');
  const Layout = isShort && isWide ? SplitLayout : StackedLayout;
  return <Layout subject={subject} sectionId={sectionId} onSelectSection={setSectionId} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  split: { flexDirection: 'row' },
  pane: { flex: 1 },
  coverPane: { borderRightWidth: 1, borderRightColor: colors.border },
  header: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  coverHeader: { right: '50%' },
  bannerButtons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.background },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
});
