/* The colours, radii and spacing of the app's theme, as LOOK.md lists them. */
:root {
  --background: #fff9f5;
  --card: #fff;
  --inset: #f5efea;
  --border: #e7e0da;
  --text: #1c1917;
  --secondary-text: #57534e;
  --primary: #4f46e5;
  --on-primary: #fff;
  --tint: #eef2ff;
  --error: #b91c1c;
  --star: #b45309;
  --title-font: Fredoka, ui-rounded, system-ui, sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --card: #1e293b;
    --inset: #1e293b;
    --border: #334155;
    --text: #f1f5f9;
    --secondary-text: #cbd5e1;
    --primary: #818cf8;
    --on-primary: #0f172a;
    --tint: #272e5c;
    --error: #f87171;
    --star: #f59e0b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 1080px;
  min-height: 100dvh;
  margin: auto;
  padding: 0 20px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 32px;
  width: 100%;
}
h1,
h2,
.brand {
  font-family: var(--title-font);
  font-weight: 600;
  letter-spacing: -0.01em;
}
h1 {
  margin: 4px 0 8px;
  font-size: clamp(1.75rem, 4vw, 2.5rem);
  line-height: 1.2;
}
h2 {
  margin-bottom: 8px;
  font-size: 1.25rem;
  line-height: 1.3;
}
p,
li {
  color: var(--secondary-text);
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px 0;
  font-size: 1.375rem;
}
.brand img {
  border-radius: 12px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
  margin-top: 48px;
  padding: 12px 0 24px;
  border-top: 1px solid var(--border);
}
footer a {
  padding: 12px 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-decoration: none;
}

.stack {
  display: grid;
  gap: 20px;
}
.overline {
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
}
.caption {
  font-size: 0.875rem;
  text-align: center;
}
.details {
  display: flex;
  flex-wrap: wrap;
  column-gap: 12px;
  font-size: 0.875rem;
}
.description {
  white-space: pre-line;
}
.rating b {
  color: var(--text);
}
.star {
  color: var(--star);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 56px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button.secondary {
  min-height: 44px;
  background: var(--tint);
  color: var(--text);
}
.button.destructive {
  background: var(--error);
}
.button:hover,
.cards a:hover {
  opacity: 0.92;
}
.button:active,
.cards a:active {
  opacity: 0.75;
}
.app-buttons {
  display: grid;
  gap: 12px;
}
.stores {
  display: flex;
  gap: 8px;
}

.hero,
.columns {
  display: grid;
  gap: 24px;
}
.hero > img {
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 24px;
  background: var(--inset);
  object-fit: cover;
}
/* A campaign picture keeps its left side empty for a title. */
.banner {
  object-position: right;
}
.facts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.facts div {
  padding: 12px 8px;
  border-radius: 16px;
  background: var(--inset);
  text-align: center;
}
.facts dt {
  color: var(--secondary-text);
  font-size: 0.75rem;
}
.facts dd {
  font-size: 0.9375rem;
  font-weight: 600;
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.chips li {
  padding: 8px 14px;
  border-radius: 18px;
  background: var(--inset);
  font-size: 0.875rem;
}

.cards {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.cards a {
  display: grid;
  grid-template-columns: 96px 1fr;
  align-items: center;
  gap: 12px;
  height: 100%;
  padding: 8px;
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
  box-shadow: 0 2px 12px rgb(28 25 23 / 7%);
  text-decoration: none;
}
.cards img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 16px;
  object-fit: cover;
}
.cards h2 {
  margin-bottom: 4px;
  font-size: 1.125rem;
}

.narrow {
  max-width: 440px;
  margin: 16px auto 0;
  gap: 24px;
}
.notice {
  justify-content: center;
  text-align: center;
}
.notice > img {
  max-width: 100%;
  height: auto;
  margin: 0 auto;
}
.document {
  max-width: 680px;
  margin: 16px auto 0;
  gap: 24px;
}
.document section p + p {
  margin-top: 12px;
}

.panel {
  padding: 20px;
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 2px 12px rgb(28 25 23 / 7%);
}
.panel ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}
.field {
  display: grid;
  gap: 8px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.field input {
  height: 56px;
  padding: 0 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
.field input[aria-invalid] {
  border-color: var(--error);
}
.error {
  color: var(--error);
  font-size: 0.875rem;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--primary);
}

@media (min-width: 760px) {
  body {
    padding: 0 32px;
  }
  .brand {
    padding: 24px 0 32px;
  }
  .hero,
  .columns {
    grid-template-columns: 4fr 3fr;
    column-gap: 48px;
  }
  .hero {
    align-items: center;
  }
  .hero > img {
    aspect-ratio: 4 / 3;
  }
  .cards {
    grid-template-columns: repeat(3, 1fr);
    gap: 20px;
  }
  .cards a {
    grid-template-columns: 1fr;
    align-content: start;
  }
  .cards img {
    aspect-ratio: 3 / 2;
  }
  .cards a div {
    padding: 0 12px 12px;
  }
}
