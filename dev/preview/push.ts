import type { PushAdapter } from '../../src/platform/push';

const TOKEN_KEY = 'preview.pushToken';
const TAP_EVENT_NAME = 'preview.pushTap';

/** The pushes appear in the server's outbox. A CustomEvent whose detail is a push's data stands for a tap. */
export const push: PushAdapter = {
  getToken() {
    const token =
      localStorage.getItem(TOKEN_KEY) ??
      `preview-${Math.random().toString(36).slice(2)}`;
    localStorage.setItem(TOKEN_KEY, token);
    return Promise.resolve({ token, platform: 'ios' });
  },
  subscribeToTaps(listener) {
    const controller = new AbortController();
    window.addEventListener(
      TAP_EVENT_NAME,
      event => listener((event as CustomEvent<unknown>).detail),
      controller,
    );
    return () => controller.abort();
  },
};
