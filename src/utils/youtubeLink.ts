/** The forms that the server accepts. The host is case-insensitive; the path is not. */
const HOST_PATTERN = /^(?:https?:\/\/)?([^/]+)(\/\S*)$/i;
const LONG_PATH_PATTERN =
  /^\/(?:shorts\/|watch\/?\?(?:[^#]*&)?v=)([\w-]{11})\/?(?:[?&#].*)?$/;
const SHORT_PATH_PATTERN = /^\/([\w-]{11})\/?(?:[?&#].*)?$/;

const PATH_PATTERN_BY_HOST = new Map([
  ['youtube.com', LONG_PATH_PATTERN],
  ['www.youtube.com', LONG_PATH_PATTERN],
  ['m.youtube.com', LONG_PATH_PATTERN],
  ['youtu.be', SHORT_PATH_PATTERN],
  ['www.youtu.be', SHORT_PATH_PATTERN],
]);

/** The id of a watch, shorts or youtu.be link, or null for any other text. */
export function parseVideoId(link: string): string | null {
  const [, host = '', path = ''] = HOST_PATTERN.exec(link.trim()) ?? [];
  return PATH_PATTERN_BY_HOST.get(host.toLowerCase())?.exec(path)?.[1] ?? null;
}

export function buildVideoLink(videoId: string): string {
  return `https://youtu.be/${videoId}`;
}
