import type { ReactElement, ReactNode } from 'react';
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
      {props.footer && <Footer>{props.footer}</Footer>}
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

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListEmptyComponent'
>;

/** A detail screen for a list that can grow long. Its children come before the items. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  ListEmptyComponent,
  ...props
}: DetailProps & ListProps<Item>) {
  return (
    <DetailFrame
      {...props}
      body={(bottomInset) => (
        <FlatList
          automaticallyAdjustKeyboardInsets
          {...scrolling(props, bottomInset)}
          {...{ data, renderItem, keyExtractor, ListEmptyComponent }}
          ListHeaderComponentStyle={styles.listHead}
          ListHeaderComponent={
            <>
              <StatusStrips />
              {props.children}
            </>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, outlineOffset: -2 },
  pinned: { zIndex: 1, paddingTop: space.xs, paddingBottom: space.md },
  listHead: { gap: space.lg },
});
