/* The colours, fonts and radii are those of the app's src/constants/theme.ts. */
@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url(fonts/Manrope-Medium.woff2);
}
@font-face {
  font-family: Manrope;
  font-weight: 800;
  font-display: swap;
  src: url(fonts/Manrope-ExtraBold.woff2);
}
@font-face {
  font-family: 'JetBrains Mono';
  font-weight: 700;
  font-display: swap;
  src: url(fonts/JetBrainsMono-Bold.woff2);
}

:root {
  --background: #08090c;
  --surface: #13151b;
  --surface-elevated: #1c1f28;
  --border: rgb(255 255 255 / 8%);
  --scrim: rgb(8 9 12 / 72%);
  --primary: #f6f7fb;
  --secondary: #a3a7b3;
  --tertiary: #858a98;
  --accent: #4da3ff;
  --accent-tint: rgb(77 163 255 / 14%);
  --on-accent: #04101f;
  --avatar: #1f3558;
  --on-avatar: #a9d0ff;
  --success: #67e8b6;
  --figure-font: 'JetBrains Mono', ui-monospace, monospace;
  --margin: 18px;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1180px;
  min-height: 100dvh;
  margin-inline: auto;
  background: var(--background);
  color: var(--primary);
  font:
    500 1rem / 1.5 Manrope,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

h1,
h2 {
  font-weight: 800;
  letter-spacing: -0.025em;
  line-height: 1.25;
}

a {
  color: var(--accent);
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px var(--margin);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 24px;
  margin: 32px var(--margin) 0;
  padding-block: 16px;
  border-top: 1px solid var(--border);
  color: var(--tertiary);
  font-size: 0.8125rem;
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
}

.site-footer a {
  padding-block: 12px;
  color: var(--secondary);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding-inline: 28px;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 800;
}

.button.secondary {
  min-height: 44px;
  padding-inline: 18px;
  background: var(--surface-elevated);
  color: var(--primary);
  font-size: 0.8125rem;
}

.button:hover {
  filter: brightness(1.12);
}

.button:active {
  opacity: 0.7;
}

.badge {
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
  font:
    800 0.75rem / 1.5 Manrope,
    sans-serif;
  letter-spacing: 0;
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  background: currentcolor;
  mask: var(--icon) center / contain no-repeat;
}

.check {
  --icon: url(icons/check.svg);
}

.map-pin {
  --icon: url(icons/map-pin.svg);
}

.message-circle {
  --icon: url(icons/message-circle.svg);
}

.search-x {
  --icon: url(icons/search-x.svg);
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 40px;
}

.download-links {
  color: var(--secondary);
  font-size: 0.8125rem;
  text-align: center;
}

.download-links a {
  display: inline-block;
  padding: 12px 6px;
  font-weight: 800;
}

.notice {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 440px;
  margin: auto;
  padding: 40px var(--margin);
  text-align: center;
}

.notice h1 {
  margin-top: 12px;
  font-size: 1.5rem;
}

.notice p {
  color: var(--secondary);
}

.notice .button {
  margin-top: 12px;
}

.sold-photo {
  display: grid;
  place-items: center;
}

.sold-photo > * {
  grid-area: 1 / 1;
}

.sold-photo img {
  width: 240px;
  height: 180px;
  border-radius: 22px;
  object-fit: cover;
  opacity: 0.55;
}

.sold-photo .badge {
  position: relative;
  padding: 6px 18px;
  border-radius: 18px;
  background: var(--primary);
  color: var(--background);
  font-size: 0.9375rem;
}

.document {
  max-width: 700px;
  margin-inline: auto;
  padding: 24px var(--margin);
}

.document h1 {
  font-size: clamp(1.875rem, 5vw, 2.75rem);
}

.document h2 {
  margin-top: 32px;
  font-size: 1.125rem;
}

.document p {
  margin-top: 10px;
  color: var(--secondary);
  line-height: 1.65;
}

@media (min-width: 860px) {
  :root {
    --margin: 32px;
  }

  .site-header {
    padding-block: 24px;
  }
}
