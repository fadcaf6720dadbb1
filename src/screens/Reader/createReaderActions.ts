import type {GestureResponderEvent} from 'react-native';
import {i18n} from '../../locales';
import type {Sitting} from '../../services/quran/readingSitting';
import type {Services} from '../../services/services';
import type {VerseId} from '../../types/quran';
import type {WritableStore} from '../../types/store';
import type {ReaderActions} from './ReaderActions';
import {watchScrolling} from './scrollWatch';

// Translated once, to keep i18next calls out of each row's render.
const ACCESSIBILITY_HINT = i18n.t('quran.reader.verseHint');
const ACCESSIBILITY_ACTIONS = [
  {name: 'bookmark', label: i18n.t('quran.verseActions.bookmark')},
  {name: 'copy', label: i18n.t('quran.send.copy')},
  {name: 'share', label: i18n.t('quran.send.share')},
  {name: 'more', label: i18n.t('quran.verseActions.more')},
];

interface Options {
  position: WritableStore<VerseId>;
  sitting: Sitting;
  openSheet(verseId: VerseId): void;
  /** Makes the second tap of a double tap do nothing. */
  guardTap(event: GestureResponderEvent): void;
}

export function createReaderActions(
  {bookmarks, sendVerse, device}: Services,
  {position, sitting, openSheet, guardTap}: Options,
): ReaderActions {
  const scrolling = watchScrolling(device.clock.now);
  let touchStoppedScroll = false;

  const hasNote = (verseId: VerseId): boolean =>
    Boolean(bookmarks.get()?.get(verseId)?.note);

  /** A tap never deletes a note. */
  async function pressVerse(verseId: VerseId): Promise<void> {
    if (!(await bookmarks.ensureLoaded())) {
      return;
    }
    if (hasNote(verseId)) {
      openSheet(verseId);
    } else {
      await bookmarks.toggle(verseId);
    }
  }

  function runAction(actionName: string, verseId: VerseId): void {
    if (actionName === 'copy' || actionName === 'share') {
      sendVerse(actionName, verseId);
    } else if (actionName === 'more') {
      openSheet(verseId);
    } else if (actionName === 'bookmark') {
      pressVerse(verseId);
    }
  }

  return {
    reportScroll(findPosition) {
      scrolling.moved();
      position.set(findPosition(position.get()));
      sitting.reportPosition(position.get());
    },
    reportVisibleVerses: sitting.reportVisibleVerses,
    getGestures: verseId => ({
      onPressIn() {
        touchStoppedScroll = scrolling.isGliding();
      },
      onPress(event) {
        if (touchStoppedScroll) {
          return;
        }
        if (event && hasNote(verseId)) {
          guardTap(event);
        }
        pressVerse(verseId);
      },
      onLongPress: () => touchStoppedScroll || openSheet(verseId),
    }),
    getAccessibilityProps: verseId => ({
      accessibilityHint: ACCESSIBILITY_HINT,
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: ({nativeEvent}) =>
        runAction(nativeEvent.actionName, verseId),
    }),
  };
}
