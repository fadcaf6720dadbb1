import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';

/** New contents replace the old, so there is no row to hold in place. */
const HOLD_NOTHING = {disabled: true};

/** A list of ways into the text, under a search box. */
export function QuranList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={HOLD_NOTHING}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({content: {paddingBottom: space.l}});
