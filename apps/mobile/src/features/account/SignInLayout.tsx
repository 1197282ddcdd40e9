import type { Card } from '@card-table/engine';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CardFan,
  ScreenHeader,
  spacing,
  SplitScreen,
  Text,
  useIsKeyboardVisible,
  useWindowLayout,
} from '../../ui';
import { MatPanel } from '../lobby/MatPanel';

const FAN_CARDS: Card[] = ['KS', 'QD', 'AH'];
const CARD_WIDTH = { phone: 60, tablet: 140 };
const MIN_HEIGHT_FOR_CARDS = 760;
const MIN_HEIGHT_FOR_CARDS_WITH_KEYBOARD = 1000;
const MIN_HEIGHT_FOR_TITLES_WITH_KEYBOARD = 640;

interface SignInLayoutProps {
  /** Defaults to a button that leaves the screen. */
  backButton?: ReactNode;
  heading: string;
  instructions: string;
  /** Shown under the instructions. */
  email?: string;
  field: ReactNode;
  error: ReactNode;
  /** Follows the field and its error. */
  fieldAction?: ReactNode;
  help: ReactNode;
  footer: ReactNode;
}

/**
 * Gives up its cards, its titles and then its footer, to keep the field and its error above the
 * keyboard. On a phone in landscape the error is beside the field.
 */
export function SignInLayout(props: SignInLayoutProps): ReactNode {
  const { backButton, heading, instructions, email, field, error, fieldAction, help, footer } =
    props;
  const { t } = useTranslation();
  const { height, isTablet, isShort, isNarrow } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasCards =
    height >= MIN_HEIGHT_FOR_CARDS &&
    (!isKeyboardVisible || height >= MIN_HEIGHT_FOR_CARDS_WITH_KEYBOARD);
  const hasTitles = !isKeyboardVisible || height >= MIN_HEIGHT_FOR_TITLES_WITH_KEYBOARD;
  // The footer returns with the next keystroke, which clears the error.
  const hasFooter = hasTitles || !error;

  const titles = (
    <View style={styles.titles}>
      {!(isShort && isNarrow) && (
        <Text variant="display" role="heading" align="center">
          {heading}
        </Text>
      )}
      <Text color="textOnMat" align="center">
        {instructions}
      </Text>
      {email !== undefined && (
        <Text
          variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
          align="center"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {email}
        </Text>
      )}
    </View>
  );
  const panel = (
    <MatPanel style={styles.panel}>
      {hasCards && (
        <CardFan
          cards={FAN_CARDS}
          cardWidth={isTablet ? CARD_WIDTH.tablet : CARD_WIDTH.phone}
          style={styles.cards}
        />
      )}
      {hasTitles && titles}
      {field}
      {!isShort && error}
      {fieldAction}
    </MatPanel>
  );

  return (
    <SplitScreen
      header={<ScreenHeader title={t('account.signIn.title')} left={backButton} />}
      first={panel}
      second={
        <>
          {isShort && error}
          {help}
        </>
      }
      footer={hasFooter && footer}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  cards: { alignSelf: 'center', marginVertical: spacing.xs },
  titles: { gap: spacing.xs },
});
