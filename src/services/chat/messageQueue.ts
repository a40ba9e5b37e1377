import { nanoid, type UnknownAction } from '@reduxjs/toolkit';

import {
  MAX_QUEUED_MESSAGE_COUNT,
  messageQueued,
  type QueuedMessage,
  queuedMessageChanged,
  selectQueuedMessages,
} from '../../store/messageQueueSlice';
import type { AppStartListening, AppThunk, RootState } from '../../store/types';
import { compressPhoto } from '../uploads/photoUpload';

/** User text when nothing was queued, otherwise null. */
export type QueueError = string | null;

const QUEUE_FULL_ERROR = `${MAX_QUEUED_MESSAGE_COUNT} messages are waiting to be sent. Connect or delete some first.`;
const UNREADABLE_PHOTO_ERROR = 'This photo can’t be read. Choose another.';

function queueMessage(
  conversationId: string,
  content: Pick<QueuedMessage, 'text' | 'photoName'>,
): AppThunk<QueueError> {
  return (dispatch, getState) => {
    if (selectQueuedMessages(getState()).length >= MAX_QUEUED_MESSAGE_COUNT) {
      return QUEUE_FULL_ERROR;
    }
    dispatch(
      messageQueued({
        ...content,
        conversationId,
        clientId: nanoid(),
        imageId: null,
        failureReason: null,
        createdAt: Date.now(),
      }),
    );
    return null;
  };
}

export function queueText(
  conversationId: string,
  text: string,
): AppThunk<QueueError> {
  return queueMessage(conversationId, { text: text.trim(), photoName: null });
}

export function queuePhoto(
  conversationId: string,
  uri: string,
): AppThunk<Promise<QueueError>> {
  return async (dispatch, _getState, { platform: { photoFiles } }) => {
    const photoName = `chat-${nanoid()}.jpg`;
    try {
      await photoFiles.saveFile(await dispatch(compressPhoto(uri)), photoName);
    } catch {
      return UNREADABLE_PHOTO_ERROR;
    }
    const error = dispatch(
      queueMessage(conversationId, { text: null, photoName }),
    );
    if (error) {
      await photoFiles.deleteFile(photoName);
    }
    return error;
  };
}

/** A photo is uploaded again, since the server deletes an upload that stays unused. */
export function retryMessage(clientId: string): UnknownAction {
  return queuedMessageChanged({ clientId, failureReason: null, imageId: null });
}

function listPhotoNames(state: RootState): string[] {
  return selectQueuedMessages(state).flatMap(
    ({ photoName }) => photoName ?? [],
  );
}

/** Deletes a photo's file when its message leaves the queue: sent, deleted, or signed out. */
export function listenForDequeuedPhotos(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectQueuedMessages(state).length <
      selectQueuedMessages(previousState).length,
    effect: async (_action, listener) => {
      const queuedNames = listPhotoNames(listener.getState());
      await Promise.allSettled(
        listPhotoNames(listener.getOriginalState())
          .filter(name => !queuedNames.includes(name))
          .map(listener.extra.platform.photoFiles.deleteFile),
      );
    },
  });
}
