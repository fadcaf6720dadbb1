import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {PauseWhileHidden} from '../PauseWhileHidden';

/** New contents replace the old, so there is no row to hold in place. */
const HOLD_NOTHING = {disabled: true};

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A list of ways into the text, under a search box. FlashList stores its props while rendering, so
 * `data` must not change in a deferred render, which React can discard.
 */
export function QuranList<Item>(props: Props<Item>): ReactElement {
  return (
    <PauseWhileHidden>
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_NOTHING}
        contentContainerStyle={styles.content}
        {...props}
      />
    </PauseWhileHidden>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: space.l}});
