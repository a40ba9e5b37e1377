export type SharedLink = { title: string; url: string };

/** Opens the system's share sheet. Resolves when it closes, also on cancel. */
export type ShareLink = (link: SharedLink) => Promise<void>;
