import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const FAILED_REQUEST_PATTERN =
  /^Failed to load resource|^WebSocket connection to .* failed/;
// CHROMIUM_ARGUMENTS lets only localhost resolve.
const EXTERNAL_HOST_ERROR = 'net::ERR_NAME_NOT_RESOLVED';

/** Collects the console errors and uncaught exceptions of a test's pages. */
export class ConsoleMonitor {
  readonly errors: string[] = [];
  private readonly allowedUrlPatterns: RegExp[] = [];
  private readonly allowedTextPatterns: RegExp[] = [];

  watchContext(context: BrowserContext) {
    context.on('weberror', webError => {
      this.errors.push(webError.error().stack ?? webError.error().message);
    });
    context.on('console', message => {
      if (message.type() === 'error' && !this.isAllowed(message)) {
        this.errors.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  /** Accepts 4xx, 5xx and network failures of matching URLs, by default all. */
  allowFailedRequests(urlPattern = /./) {
    this.allowedUrlPatterns.push(urlPattern);
  }

  /** Accepts a logged error that the test causes on purpose. */
  allowError(textPattern: RegExp) {
    this.allowedTextPatterns.push(textPattern);
  }

  private isAllowed(message: ConsoleMessage) {
    const { url } = message.location();
    return (
      message.text().includes(EXTERNAL_HOST_ERROR) ||
      this.allowedTextPatterns.some(pattern => pattern.test(message.text())) ||
      (FAILED_REQUEST_PATTERN.test(message.text()) &&
        this.allowedUrlPatterns.some(pattern => pattern.test(url)))
    );
  }
}
