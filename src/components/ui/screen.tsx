import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Children, createContext, useContext, useDeferredValue, useState, type ReactNode } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, createStyles, spacing } from '@/theme';

import { Row } from './layout';
import { StackHeader, TabHeader } from './screen-header';
import { StorageNotice } from './storage-notice';
import { Text } from './text';

/** The scroll offset at which a hero card's figure has left the screen. */
const HERO_SCROLL_OFFSET = 110;
/** At large text sizes a taller footer scrolls, so that it cannot cover the content. */
const MAXIMUM_FOOTER_SHARE = 0.45;

/** The sections that mount with the screen, which hold its answer. The others follow at low priority. */
const FIRST_SECTION_COUNT = 2;

interface ScreenProps {
  /** A large title in a tab; Back and a centred title on a pushed screen. */
  title?: string;
  actions?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The screen's answer, shown compactly once the hero card has scrolled away. */
  summary?: { label: string; value: string };
  /** False when the content is its own virtualised list; it then fills the screen and pads its own end. */
  isScrollable?: boolean;
  /** A change of this key scrolls back to the top. */
  scrollKey?: string | number;
  hidesStorageNotice?: boolean;
  children: ReactNode;
}

/** Carries a screen's children past its scroll view, which is slow to render and does not depend on them. */
const SectionsContext = createContext<ReactNode>(null);

function Sections() {
  const sections = useContext(SectionsContext);
  const sectionCount = useDeferredValue(Infinity, FIRST_SECTION_COUNT);
  // The index also counts absent sections, so one that appears cannot unmount a later one.
  return Children.map(sections, (section, index) => index < sectionCount && section);
}

interface ScrollAreaProps {
  footerHeight: number;
  bottomInset: number;
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

function ScrollArea({ footerHeight, bottomInset, onScroll }: ScrollAreaProps) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + 2 * spacing.xl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onScroll={onScroll}
      scrollEventThrottle={32}
      tabIndex={0}
    >
      <View style={[styles.column, styles.content, { paddingBottom: spacing.xl + bottomInset }]}>
        <Sections />
      </View>
    </KeyboardAwareScrollView>
  );
}

export function Screen({
  title = '',
  actions,
  header,
  toolbar,
  footer,
  summary,
  isScrollable = true,
  scrollKey,
  hidesStorageNotice,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isInTab = tabBarHeight !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const Header = isInTab ? TabHeader : StackHeader;

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    setIsHeroHidden(event.nativeEvent.contentOffset.y > HERO_SCROLL_OFFSET);
  }

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.column, styles.header]}>
        {header ?? <Header title={title} actions={actions} />}
        {!hidesStorageNotice && <StorageNotice />}
        {toolbar}
      </View>
      <View style={styles.body}>
        {isScrollable ? (
          <SectionsContext value={children}>
            <ScrollArea
              key={scrollKey}
              footerHeight={footerHeight}
              bottomInset={footer ? 0 : bottomInset}
              onScroll={summary && handleScroll}
            />
          </SectionsContext>
        ) : (
          <View style={[styles.column, styles.content, styles.body]}>{children}</View>
        )}
        {summary && isHeroHidden && (
          <Animated.View aria-hidden entering={FadeIn.duration(120)} style={styles.summary}>
            <Row justify="space-between" style={styles.column}>
              <Text variant="caption" color="textMuted" style={styles.summaryLabel}>
                {summary.label}
              </Text>
              <Text variant="heading">{summary.value}</Text>
            </Row>
          </Animated.View>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <ScrollView
            bounces={false}
            scrollsToTop={false}
            keyboardShouldPersistTaps="handled"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { maxHeight: windowHeight * MAXIMUM_FOOTER_SHARE }]}
          >
            <View style={[styles.column, styles.footerContent, { paddingBottom: spacing.md + bottomInset }]}>
              {footer}
            </View>
          </ScrollView>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  header: { paddingVertical: spacing.xs, gap: spacing.xs },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.sm },
  summary: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.heroBorder,
    backgroundColor: colors.hero,
  },
  summaryLabel: { flexShrink: 1 },
  footer: {
    flexGrow: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: spacing.sm, paddingTop: spacing.md },
}));
