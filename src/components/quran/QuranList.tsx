import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {useCallback, type ReactElement, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {PauseWhileHidden} from '../PauseWhileHidden';

/** New contents replace the old, so there is no row to hold in place. */
const HOLD_NOTHING = {disabled: true};

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  renderItem: ListRenderItem<Item>;
}

/** A list of ways into the text, under a search box. */
export function QuranList<Item>({
  renderItem,
  ...props
}: Props<Item>): ReactElement {
  // FlashList keeps the row indexes of a deferred render that React discards, and `data` may lack them.
  const renderExistingItem = useCallback<ListRenderItem<Item>>(
    info => (info.item === undefined ? null : renderItem(info)),
    [renderItem],
  );
  return (
    <PauseWhileHidden>
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_NOTHING}
        contentContainerStyle={styles.content}
        renderItem={renderExistingItem}
        {...props}
      />
    </PauseWhileHidden>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: space.l}});
