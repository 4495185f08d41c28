import { type ReactElement, type ReactNode, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonTexts } from '@/shared/lib/i18n';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { ToastDock } from '../components/toast';
import { colors, space } from '../theme';
import { DetailHeader, type DetailHeaderProps, TabHeader, type TabHeaderProps } from './headers';
import { FieldScroller } from './keyboard';
import { Footer, Page, pageStyles } from './Page';
import { StatusStrips } from './StatusStrips';

interface BodyProps {
  /** Pull to refresh, which only phones have. */
  onRefresh?: () => void;
  refreshing?: boolean;
  children?: ReactNode;
}

const scrolling = ({ onRefresh, refreshing = false }: BodyProps, bottomInset: number) =>
  ({
    // A page with no control on it must still scroll by keyboard.
    tabIndex: 0,
    style: styles.scroller,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [pageStyles.column, pageStyles.content, { paddingBottom: bottomInset + space.xl }],
    refreshControl: onRefresh && (
      <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.petrol} />
    ),
  }) satisfies ScrollViewProps;

export function TabScreen(props: TabHeaderProps & BodyProps) {
  return (
    <Page title={props.title}>
      <TabHeader {...props} />
      <ScrollView {...scrolling(props, 0)}>
        <StatusStrips />
        {props.children}
      </ScrollView>
      <ToastDock />
    </Page>
  );
}

export interface DetailProps extends DetailHeaderProps, BodyProps {
  /** Replaces the title bar. */
  header?: ReactNode;
  /** Stays in view above the scrolling content. */
  pinned?: ReactNode;
  /** Stays in view below it. */
  footer?: ReactNode;
}

function DetailFrame({ body, ...props }: DetailProps & { body: (bottomInset: number) => ReactElement }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page title={props.title}>
      {props.header ?? <DetailHeader {...props} />}
      {props.pinned && <View style={[pageStyles.column, styles.pinned]}>{props.pinned}</View>}
      {body(props.footer ? 0 : bottom)}
      {props.footer ? <Footer>{props.footer}</Footer> : <ToastDock bottomInset={bottom} />}
    </Page>
  );
}

export function DetailScreen(props: DetailProps) {
  return (
    <DetailFrame
      {...props}
      body={(bottomInset) => (
        <FieldScroller {...scrolling(props, bottomInset)}>
          <StatusStrips />
          {props.children}
        </FieldScroller>
      )}
    />
  );
}

interface ListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListEmptyComponent'
> {
  /** Given while there are more items to fetch. They load as the end comes near, or by a button. */
  more?: { load: () => void; busy: boolean; label?: string; disabled?: boolean; error?: string };
}

/** A detail screen for a list that can grow long, of which only what is near is drawn. Its children come first. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  ListEmptyComponent,
  more,
  ...props
}: DetailProps & ListProps<Item>) {
  const t = useCommonTexts();
  // Until the user scrolls, one screenful is enough.
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <DetailFrame
      {...props}
      body={(bottomInset) => (
        <FlatList
          automaticallyAdjustKeyboardInsets
          initialNumToRender={6}
          maxToRenderPerBatch={6}
          windowSize={hasScrolled ? 5 : 1}
          onScroll={() => setHasScrolled(true)}
          {...scrolling(props, bottomInset)}
          {...{ data, renderItem, keyExtractor, ListEmptyComponent }}
          onEndReached={() => more && !more.busy && !more.disabled && !more.error && more.load()}
          ListHeaderComponentStyle={styles.listEnd}
          ListHeaderComponent={
            <>
              <StatusStrips />
              {props.children}
            </>
          }
          ListFooterComponent={
            more && (
              <View style={styles.listEnd}>
                {more.error !== undefined && <Notice mood="error" text={more.error} />}
                <Button
                  variant="outline"
                  label={more.label ?? t('showMore')}
                  busy={more.busy}
                  disabled={more.disabled}
                  onPress={more.load}
                />
              </View>
            )
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, outlineOffset: -2 },
  pinned: { zIndex: 1, paddingTop: space.xs, paddingBottom: space.md },
  listEnd: { gap: space.lg },
});
