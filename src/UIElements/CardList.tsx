import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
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

// A row that a save moves to the top must not take the list along.
const UNANCHORED = {disabled: true};

export interface CardListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactElement;
  whenEmpty?: ReactElement;
  /** The list goes back to its top when this changes. */
  query?: string;
  onRefresh: () => unknown;
  onEndReached?: () => void;
}

const CardList = <Item,>({
  items,
  keyOf,
  renderCard,
  header,
  footer,
  whenEmpty,
  query,
  onRefresh,
  onEndReached,
}: CardListProps<Item>) => {
  const {bottom} = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <FlashList
      ref={list}
      testID="cards"
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({item, index}) => (
        <Entering index={index} style={styles.row}>
          {renderCard(item)}
        </Entering>
      )}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View>
          {items.length > 0 && <OfflineBanner style={styles.banner} />}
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
