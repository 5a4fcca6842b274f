/* The elements and components that pages share. The color variables come from domain/src/palette. */
:root {
  color-scheme: light dark;
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  overflow-wrap: break-word;
}
main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: clamp(40px, 6vw, 64px);
}
h1 {
  font-size: clamp(1.625rem, 4vw, 2.25rem);
  line-height: 1.15;
  letter-spacing: -0.025em;
  text-wrap: balance;
}
h2 {
  font-size: clamp(1.25rem, 3vw, 1.5rem);
  line-height: 1.25;
  letter-spacing: -0.015em;
}
h3 {
  font-size: 1rem;
  line-height: 1.35;
}
a {
  color: inherit;
  text-decoration: none;
}
a:active,
.button:active {
  opacity: 0.75;
}
img {
  display: block;
  max-width: 100%;
}
:focus-visible {
  outline: 2px solid var(--brandText);
  outline-offset: 2px;
}

.container {
  width: min(100% - 40px, 1120px);
  margin-inline: auto;
}
.narrow {
  width: min(100%, 680px);
  margin-inline: auto;
}
.stack {
  display: grid;
  align-content: start;
  gap: 16px;
}
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.muted,
.caption,
dt {
  color: var(--muted);
}
.caption {
  font-size: 0.8125rem;
}
.accent {
  color: var(--brandText);
}
.typed {
  white-space: pre-line;
}
.drawing img {
  width: 100%;
  height: auto;
}

.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  padding-block: 12px;
  font-size: 0.875rem;
}
.site-footer {
  margin-top: 64px;
  padding-block: 20px;
  border-top: 1px solid var(--line);
  color: var(--muted);
}
.site-header nav,
.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: clamp(16px, 3vw, 28px);
}
.site-header nav {
  font-weight: 600;
}
nav a,
.wordmark {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
}
nav a:hover {
  color: var(--brandText);
}
.wordmark {
  gap: 8px;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.card,
.photo-card,
.rows {
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}
.card {
  padding: 16px;
}
a.card:hover,
.photo-card:hover {
  border-color: var(--brandText);
}
.rows {
  padding-inline: 16px;
}
.rows > * {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 12px;
}
.rows > * + * {
  border-top: 1px solid var(--line);
}
.rows > a {
  color: var(--brandText);
  font-weight: 600;
}
.rows dt {
  flex: none;
  max-width: 50%;
}
.rows dd {
  text-align: right;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.centered {
  justify-content: center;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 50px;
  padding: 8px 24px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--onBrand);
  font: inherit;
  font-weight: 700;
  text-align: center;
  cursor: pointer;
}
.button.secondary {
  border: 1px solid var(--line);
  background: var(--raised);
  color: var(--text);
}
.button:hover {
  filter: brightness(0.96);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--badTint);
  color: var(--bad);
}
.badge {
  padding: 3px 10px;
  border-radius: 99px;
  background: var(--brandTint);
  color: var(--brandText);
  font-size: 0.8125rem;
  font-weight: 600;
}
.rating {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 3px;
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}
.star {
  width: 14px;
  height: 14px;
  background: var(--brandText);
  clip-path: polygon(
    50% 0,
    64% 33%,
    100% 36%,
    73% 60%,
    81% 95%,
    50% 77%,
    19% 95%,
    27% 60%,
    0 36%,
    36% 33%
  );
}
.star.empty {
  background: var(--fieldLine);
}
.checks {
  display: grid;
  gap: 8px 24px;
  padding: 0;
  list-style: none;
}
.checks li {
  display: flex;
  gap: 12px;
}
.checks li::before {
  content: '';
  flex: none;
  width: 0.3em;
  height: 0.65em;
  margin: 0.3em 0 0 4px;
  border: solid var(--good);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

.search {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  border-radius: 20px;
}
.search label {
  display: grid;
  flex: 2 1 150px;
  gap: 4px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.search input,
.search select {
  width: 100%;
  height: 56px;
  padding-inline: 12px;
  border: 1px solid var(--fieldLine);
  border-radius: 12px;
  background: var(--page);
  color: var(--text);
  font:
    400 1rem Inter,
    system-ui,
    sans-serif;
}
.search select {
  padding-right: 32px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, var(--muted) 50%) right 20px center / 5px 5px no-repeat,
    linear-gradient(135deg, var(--muted) 50%, transparent 50%) right 15px center / 5px 5px no-repeat
      var(--page);
}
.search input::placeholder {
  color: var(--muted);
}
.search .button {
  flex: 1 1 160px;
  min-height: 56px;
}

.photo-card {
  position: relative;
  display: grid;
  grid-template-rows: auto 1fr;
  overflow: hidden;
  border-radius: 20px;
}
.photo-card > img {
  width: 100%;
  aspect-ratio: 16 / 10;
  object-fit: cover;
  background: var(--raised);
}
.photo-card > .badge {
  position: absolute;
  top: 12px;
  left: 12px;
  background: var(--card);
}
.photo-card > div {
  padding: 12px 16px 14px;
}
.card-text {
  display: grid;
  /* The title's row stretches, so that neighboring cards' prices line up. */
  grid-template: 1fr auto auto / 1fr auto;
  align-items: baseline;
  gap: 2px 12px;
}
.card-text > :nth-child(even) {
  justify-self: end;
}
.card-text p span {
  white-space: nowrap;
}
.trailer-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 300px), 1fr));
  gap: 20px;
}
.city-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(45%, 230px), 1fr));
  gap: clamp(12px, 2vw, 20px);
}

.city-grid h3 {
  font-size: clamp(0.875rem, 2vw, 1rem);
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-top: clamp(8px, 3vw, 32px);
}
.page-heading p {
  margin-top: 8px;
}
.message {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 32px 16px;
  text-align: center;
}
.message.card {
  padding-block: 32px;
}
.message .drawing {
  width: 220px;
}
.message .actions {
  justify-content: center;
  width: 100%;
  margin-top: 8px;
}

@media (max-width: 599px) {
  .wide-only,
  nav .wide-only {
    display: none;
  }
  .actions .button,
  .page-heading .button {
    width: 100%;
  }
}
@media (pointer: fine) {
  .touch-only {
    display: none;
  }
}
