export { expect } from '@playwright/test';

export { createApiClient, listOutboxMessages, waitForCode } from './api';
export { captureScreen, captureSheet, captureText } from './captureScreen';
export {
  fillField,
  getButton,
  getHeading,
  getTextbox,
  openTab,
  pressButton,
  waitForSheetToClose,
} from './controls';
export { test } from './fixtures';
export { createListing, PHOTO_PATHS, uploadPhoto } from './listings';
export { choosePhotos, openApp } from './preview';
export {
  createUnverifiedUser,
  createUser,
  PASSWORD,
  signInDemoUser,
  type TestUser,
} from './users';
