:root {
  --ground: #eef2f4;
  --panel: #ffffff;
  --well: #eef2f4;
  --line: #dfe5e9;
  --text: #11181c;
  --muted: #566068;
  --tint: #086b8c;
  --tint-soft: #e1f1f7;
  --on-tint: #ffffff;
  --caution: #7a5200;
  --caution-soft: #fbf0d5;
  --sans: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #000000;
    --panel: #151718;
    --well: #232729;
    --line: #2c3134;
    --text: #ecedee;
    --muted: #9ba1a6;
    --tint: #62c7e8;
    --tint-soft: #12303b;
    --on-tint: #04222d;
    --caution: #ebc063;
    --caution-soft: #342a10;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 760px;
  margin: 0 auto;
  padding: clamp(8px, 4vw - 8px, 48px) clamp(8px, 3vw, 16px) 0;
  background: var(--ground);
  color: var(--text);
  font: 1rem/1.5 var(--sans);
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

footer {
  padding: 24px 16px 32px;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

/* Shared parts */

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 12px 16px;
  font-size: 1.125rem;
  font-weight: 700;
  letter-spacing: -0.01em;
}

.brand::before {
  content: "";
  width: 32px;
  height: 32px;
  background: url(mark.png) center / contain;
}

.panel {
  overflow: hidden;
  border-radius: 32px;
  background: var(--panel);
}

.cover {
  position: relative;
  flex: none;
  aspect-ratio: 5 / 7;
  overflow: hidden;
}

/* Only an image that failed to load has an ::after, which hides the browser's broken icon. */
.cover,
.cover img::after {
  background: var(--well) url(placeholder.svg) center / cover;
}

.cover img,
.cover img::after,
.glow {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.cover img::after {
  content: "";
}

.score {
  color: var(--text);
  font-family: ui-rounded, var(--sans);
  font-variant-numeric: tabular-nums;
  line-height: 1;
  letter-spacing: -0.03em;
  white-space: nowrap;
}

.pill,
.button {
  display: inline-block;
  padding: 10px 20px;
  border: 0;
  border-radius: 2rem;
  background: var(--well);
  color: var(--muted);
  font: inherit;
  font-weight: 600;
}

.button {
  background: var(--tint);
  color: var(--on-tint);
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: 2px;
}

/* Card */

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.stage {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  padding: 32px;
  background: var(--tint-soft);
}

.glow {
  opacity: 0.6;
  filter: blur(32px) saturate(1.2);
  transform: scale(1.5);
}

.stage .cover {
  width: 168px;
  border-radius: 16px;
  box-shadow: 0 12px 32px rgb(0 0 0 / 0.25);
}

.verdict {
  align-self: center;
  padding: 24px;
  text-align: center;
}

.verdict > * + * {
  margin-top: 16px;
}

.verdict .long {
  font-size: 1.25rem;
  line-height: 1.3;
}

.readout {
  color: var(--muted);
  font-size: 1.125rem;
}

.readout .score {
  margin-right: 4px;
  font-size: min(5.5rem, 30vw);
  font-weight: 800;
}

.scale svg {
  display: block;
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--line);
  fill: var(--tint);
}

/* A tick for every ten points. */
.scale div {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  justify-items: start;
  margin-top: 8px;
  padding-top: 8px;
  background: linear-gradient(90deg, var(--muted) 1px, transparent 0) 0 0 / calc(10% - 0.1px) 5px
    repeat-x;
  color: var(--muted);
  font-size: 0.75rem;
}

.scale span:last-child {
  justify-self: end;
}

blockquote {
  padding: 16px;
  border-radius: 16px;
  background: var(--well);
  text-align: start;
  white-space: pre-wrap;
}

/* List */

.list {
  padding: 24px 16px 8px;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 16px;
  padding-bottom: 16px;
}

.heading p {
  color: var(--muted);
  font-size: 0.875rem;
}

/* With large text on a narrow screen, the title takes a line of its own. */
.list li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 8px 4px 8px 0;
  border-top: 1px solid var(--line);
}

.list .cover {
  width: 48px;
  border-radius: 8px;
}

.list bdi {
  flex: 1 1 7rem;
  font-weight: 600;
  line-height: 1.3;
  text-align: left;
}

.list .score {
  margin-left: auto;
  font-size: 1.625rem;
}

.list .none {
  color: var(--muted);
}

/* Revoked, not found and unavailable */

.notice {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 64px 24px;
  text-align: center;
}

.notice svg {
  width: 80px;
  padding: 20px;
  border-radius: 50%;
  background: var(--tint-soft);
  fill: none;
  stroke: var(--tint);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
  overflow: visible;
}

.unavailable svg {
  background: var(--caution-soft);
  stroke: var(--caution);
}

.notice p {
  max-width: 24rem;
  color: var(--muted);
  text-wrap: balance;
}

@media (min-width: 42em) {
  h1 {
    font-size: 2rem;
  }

  .card {
    grid-template-columns: auto minmax(0, 1fr);
  }

  .stage,
  .verdict {
    padding: 40px;
    text-align: start;
  }

  .stage .cover {
    width: 208px;
  }

  .list {
    padding: 32px 32px 16px;
  }

  .list li {
    column-gap: 16px;
    font-size: 1.125rem;
  }

  .list .cover {
    width: 56px;
  }

  .list .score {
    font-size: 2rem;
  }
}
