import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactNode, use, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { checkReachability } from '@/lib/api/reachability';

const FLOATING_ACTION_CLEARANCE = 72;
/** The number of screen heights that a list keeps rendered. The default of 21 slows every update. */
export const LIST_WINDOW_SIZE = 5;

interface ScaffoldProps {
  /** Pinned above the content, usually an AppBar. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard, usually a Footer. */
  footer?: ReactNode;
  /** Centered over the bottom of the content. */
  floatingAction?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

function useScrollProps({
  header,
  footer,
  floatingAction,
  onRefresh,
  contentStyle,
}: ScaffoldProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      // A refetch that starts offline stays paused, and would keep the spinner on screen.
      if (await checkReachability()) await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;
  const padding = {
    paddingTop: header ? spacing.xs : spacing.lg,
    paddingBottom: spacing.gutter + bottomInset + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0),
  };
  return {
    contentContainerStyle: StyleSheet.flatten([styles.content, padding, contentStyle]),
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshContent}
        tintColor={colors.textMuted}
        colors={[colors.primary]}
      />
    ),
  } as const;
}

interface FrameProps extends ScaffoldProps {
  children: ReactNode;
  onFooterLayout?: (height: number) => void;
}

function Frame({ header, footer, floatingAction, onFooterLayout, children }: FrameProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  // The keyboard covers the tab bar or the bottom inset, so the footer rises by that much less.
  const coveredHeight = tabBarHeight ?? Math.max(insets.bottom - spacing.md, 0);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      {header}
      <View style={styles.fill}>
        {children}
        {floatingAction && <View style={styles.floatingAction}>{floatingAction}</View>}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: coveredHeight }}
          onLayout={(event) => onFooterLayout?.(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ScreenProps extends ScaffoldProps {
  children: ReactNode;
  /** The space kept between the focused field and the keyboard or footer. */
  keyboardClearance?: number;
}

/** A scrolling page that keeps the focused field above the keyboard. */
export function Screen({ children, keyboardClearance = spacing.xxl, ...props }: ScreenProps) {
  const scrollProps = useScrollProps(props);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Frame {...props} onFooterLayout={setFooterHeight}>
      <KeyboardAwareScrollView bottomOffset={footerHeight + keyboardClearance} {...scrollProps}>
        {children}
      </KeyboardAwareScrollView>
    </Frame>
  );
}

export type ListScreenProps<Item> = ScaffoldProps & Omit<FlatListProps<Item>, 'onRefresh'>;

function ItemSpacer() {
  return <View style={styles.itemSpacer} />;
}

/** A page whose content is a virtualized list. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { header, footer, floatingAction, onRefresh, contentStyle, ...listProps } = props;
  const scaffoldProps = { header, footer, floatingAction, onRefresh };
  const scrollProps = useScrollProps({
    ...scaffoldProps,
    contentStyle: [styles.list, contentStyle],
  });
  return (
    <Frame {...scaffoldProps}>
      <FlatList
        windowSize={LIST_WINDOW_SIZE}
        automaticallyAdjustKeyboardInsets
        ItemSeparatorComponent={ItemSpacer}
        ListHeaderComponentStyle={styles.listHeader}
        ListFooterComponentStyle={props.data?.length ? styles.listFooter : undefined}
        {...scrollProps}
        {...listProps}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  // A gap belongs to no item, and FlatList renders to the end of its data if its window ends in one.
  list: { gap: 0 },
  itemSpacer: { height: spacing.md },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
  listFooter: { marginTop: spacing.md },
  floatingAction: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
