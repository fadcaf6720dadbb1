import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useDeferredValue, type ReactElement, type Ref} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {PauseWhileHidden} from '../PauseWhileHidden';

/** New contents replace the old, so there is no row to hold in place. */
const HOLD_NOTHING = {disabled: true};

/** Rows in the first frame. The rest follow in a deferred render. */
const INITIAL_ROW_COUNT = 2;

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A list of ways into the text, under a search box. */
export function QuranList<Item>({data, ...props}: Props<Item>): ReactElement {
  const isFirstFrame = useDeferredValue(false, true);
  return (
    <PauseWhileHidden>
      <FlashList
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_NOTHING}
        contentContainerStyle={styles.content}
        data={isFirstFrame ? data?.slice(0, INITIAL_ROW_COUNT) : data}
        {...props}
      />
    </PauseWhileHidden>
  );
}

const styles = StyleSheet.create({content: {paddingBottom: space.l}});
