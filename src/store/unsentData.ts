import { selectHasComposerText } from './composerSlice';
import { selectHasDraft } from './draftSlice';
import { selectHasQueuedMessages } from './messageQueueSlice';
import type { RootState } from './types';

/** Private data that exists only on this phone, with its name in the sign-out warning. */
const UNSENT_DATA_SOURCES = [
  { description: 'your unfinished listing', selectIsPresent: selectHasDraft },
  {
    description: 'your unsent messages',
    selectIsPresent: (state: RootState) =>
      selectHasQueuedMessages(state) || selectHasComposerText(state),
  },
];

/** Names what signing out would delete. Empty when nothing would be lost. */
export function selectUnsentDataDescription(state: RootState): string {
  return UNSENT_DATA_SOURCES.filter(source => source.selectIsPresent(state))
    .map(source => source.description)
    .join(' and ');
}
