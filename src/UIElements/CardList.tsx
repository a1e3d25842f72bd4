import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import usePullToRefresh from '../Hooks/usePullToRefresh';
import {SPACE} from '../styles/Theme';
import Entering from './Entering';
import OfflineBanner from './OfflineBanner';

// A row that a save or a new search moves must not take the list along.
const UNANCHORED = {disabled: true};

export interface CardListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  /** Tells rows of different shapes apart, so that each recycles its like. */
  typeOf?: (item: Item) => string;
  /** Says why the rows may be out of date, in place of the offline banner. */
  notice?: ReactNode;
  header?: ReactNode;
  footer?: ReactElement;
  whenEmpty?: ReactElement;
  /** The list goes back to its top when this changes. */
  resetKey?: string;
  onRefresh: () => unknown;
  onEndReached?: () => void;
  testID?: string;
}

/** Every long list: cards that enter in turn, with pull to refresh. */
const CardList = <Item,>({
  items,
  keyOf,
  renderCard,
  typeOf,
  notice = items.length > 0 && <OfflineBanner style={styles.banner} />,
  header,
  footer,
  whenEmpty,
  resetKey,
  onRefresh,
  onEndReached,
  testID = 'cards',
}: CardListProps<Item>) => {
  const {bottom} = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [resetKey]);

  const renderRow = useCallback<ListRenderItem<Item>>(
    ({item, index}) => (
      <Entering index={index} style={styles.row}>
        {renderCard(item)}
      </Entering>
    ),
    [renderCard],
  );

  return (
    <FlashList
      ref={list}
      testID={testID}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View>
          {notice}
          {header}
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={[styles.rows, {paddingBottom: bottom + 10}]}
    />
  );
};

const styles = StyleSheet.create({
  rows: {flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingTop: 6},
  row: {paddingBottom: 10},
  banner: {marginBottom: 10},
});

export default CardList;
