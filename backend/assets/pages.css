/* Home */
.hero,
.invitation {
  display: grid;
  align-items: center;
  gap: 24px 48px;
}
.hero {
  padding-top: clamp(8px, 4vw, 48px);
}
.hero h1 {
  font-size: clamp(2.125rem, 6vw, 3.5rem);
  font-weight: 800;
  line-height: 1.05;
  letter-spacing: -0.035em;
}
.lead {
  margin-bottom: 8px;
  color: var(--muted);
  font-size: clamp(1rem, 2vw, 1.1875rem);
}
.type-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(28%, 170px), 1fr));
  gap: clamp(8px, 1.2vw, 16px);
}
.type-grid .card {
  display: grid;
  align-content: start;
  gap: 4px;
  padding: clamp(8px, 1.5vw, 16px);
  text-align: center;
}
.type-grid h3 {
  font-size: clamp(0.75rem, 3.4vw, 1rem);
}
.steps {
  display: grid;
  gap: clamp(12px, 2vw, 20px);
  padding: 0;
  list-style: none;
}
.steps li {
  display: grid;
  grid-template-columns: 104px 1fr;
  align-items: center;
  align-content: start;
  gap: 16px;
}
.steps p {
  margin-top: 4px;
  font-size: 0.9375rem;
}
.invitation {
  padding: clamp(20px, 4vw, 48px);
  border-radius: 20px;
  background: var(--brandTint);
}
.invitation h2 {
  font-size: clamp(1.5rem, 4vw, 2.25rem);
}

/* City */
.chips {
  display: flex;
  margin: -4px -20px;
  padding: 4px 20px;
  overflow-x: auto;
  scrollbar-width: none;
}
.chips a {
  flex: none;
  flex-direction: column;
  justify-content: end;
  gap: 2px;
  width: 86px;
  padding-block: 8px;
  border-radius: 12px;
  font-size: 0.75rem;
  font-weight: 600;
}
.chips [aria-current='page'] {
  background: var(--brandTint);
  box-shadow: inset 0 0 0 1px var(--brandText);
  color: var(--brandText);
}
.chips .drawing {
  width: 72px;
}
/* Four squares stand in for a drawing of "All types". */
.chips a:first-child::before {
  content: '';
  width: 10px;
  height: 10px;
  margin: 0 13px 18px 0;
  border-radius: 3px;
  background: currentColor;
  box-shadow:
    13px 0,
    0 13px,
    13px 13px;
}

/* Trailer */
.trailer {
  display: grid;
  grid-template-areas: 'crumbs' 'photos' 'headline' 'facts' 'aside' 'details';
  gap: 16px 40px;
}
.trailer > aside {
  grid-area: aside;
}
.headline {
  grid-area: headline;
}
.photos {
  grid-area: photos;
}
.breadcrumbs {
  grid-area: crumbs;
  margin-block: -12px;
}
.breadcrumbs a + a::before {
  content: '›' / '';
  margin-inline: 8px;
}
.details {
  grid-area: details;
  display: grid;
  gap: 32px;
  margin-top: 16px;
}
.details h2,
.policy h2 {
  font-size: 1.125rem;
}
.details .stack,
.policy .card {
  gap: 10px;
}
.gallery {
  display: flex;
  overflow-x: auto;
  border-radius: 20px;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}
.gallery img {
  flex: none;
  width: 100%;
  aspect-ratio: 3 / 2;
  object-fit: cover;
  background: var(--raised);
  scroll-snap-align: center;
  /* Keeps the page at its top when a thumbnail's link scrolls to this photo. */
  scroll-margin-top: 100vh;
}
.thumbnails {
  display: flex;
  gap: 8px;
  margin: 4px -4px 0;
  padding: 4px;
  overflow-x: auto;
}
.thumbnails a {
  flex: none;
}
.thumbnails img {
  width: clamp(68px, 9vw, 96px);
  aspect-ratio: 3 / 2;
  border-radius: 12px;
  object-fit: cover;
}
.headline-facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
  margin-top: 8px;
}
.key-facts {
  grid-area: facts;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 12px;
  text-align: center;
}
.key-facts div {
  display: flex;
  flex-direction: column-reverse;
}
.specs {
  display: grid;
  gap: 16px 24px;
}
.specs,
.gear {
  grid-template-columns: repeat(auto-fill, minmax(min(42%, 150px), 1fr));
}
:is(.key-facts, .specs) dt {
  font-size: 0.8125rem;
}
:is(.key-facts, .specs) dd {
  font-weight: 700;
}
.reviews {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  gap: 12px;
}
.host-facts .rating {
  margin-right: 4px;
  color: var(--text);
  font-size: inherit;
  vertical-align: top;
}
.person {
  display: flex;
  align-items: center;
  gap: 12px;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--brandTint);
  color: var(--brandText);
  font-weight: 700;
  object-fit: cover;
}
.booking-bar {
  display: grid;
  gap: 12px;
}
.booking-bar strong {
  font-size: clamp(1.25rem, 6.5vw, 1.625rem);
  font-weight: 800;
  line-height: 1.1;
}
.rates {
  display: grid;
  gap: 8px;
  font-size: 0.9375rem;
}
.rates div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}
.booking .checks {
  padding-top: 16px;
  border-top: 1px solid var(--line);
  font-size: 0.8125rem;
}

/* Policies */
.policy :is(ul, ol) {
  display: grid;
  gap: 6px;
  padding-left: 22px;
}
.policy ::marker {
  color: var(--brandText);
  font-weight: 700;
}

@media (max-width: 899px) {
  /* The current type is visible without scrolling. */
  .chips > :is(:first-child, [aria-current='page']) {
    order: -1;
  }
  .hero .drawing,
  .invitation .drawing {
    width: min(100%, 420px);
    margin-inline: auto;
  }
  .booking-bar {
    position: fixed;
    inset: auto 0 0;
    z-index: 1;
    grid-template-columns: max-content auto;
    align-items: center;
    justify-content: space-between;
    padding: 12px 20px;
    border-top: 1px solid var(--line);
    background: var(--card);
  }
  .booking-bar .button {
    padding-inline: 16px;
    line-height: 1.15;
  }
  .booking-bar .caption {
    display: block;
  }
  body:has(.booking-bar) {
    padding-bottom: 76px;
  }
}

@media (min-width: 900px) {
  .hero {
    grid-template-columns: 4fr 3fr;
  }
  .invitation {
    grid-template-columns: 2fr 1fr;
  }
  .steps {
    grid-template-columns: repeat(3, 1fr);
  }
  .steps li {
    grid-template-columns: 1fr;
    padding: 24px;
  }
  .steps .drawing {
    width: 220px;
    margin-inline: auto;
  }
  .chips {
    flex-wrap: wrap;
  }
  .trailer {
    grid-template-areas: 'crumbs crumbs' 'headline headline' 'photos aside' 'facts aside' 'details aside';
    grid-template-columns: 1fr 360px;
  }
  .trailer > aside {
    position: sticky;
    top: 20px;
    align-self: start;
  }
  .trailer > aside .card {
    padding: 20px 24px;
    border-radius: 20px;
  }
}
