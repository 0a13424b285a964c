export const PAGE_STYLE = `
:root {
  color-scheme: light dark;
  --background: #f6f3ec; --card: #fff; --text: #1c1b19; --muted: #676258;
  --line: #e4dfd3; --outline: #8f897c; --accent: #28397a; --tint: #e7eaf6;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121317; --card: #1d1f25; --text: #edebe5; --muted: #a3a098;
    --line: #31343c; --outline: #70747f; --accent: #a5b5f7; --tint: #262c45;
  }
}
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body {
  max-width: 720px; margin: auto; padding: 40px 20px 64px; overflow-wrap: anywhere;
  background: var(--background); color: var(--text); font: 1rem/1.45 system-ui, sans-serif;
}
h1 { font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em; margin: 4px 0; }
h2 { font-size: 1.375rem; margin-top: 32px; }
h3 { font-size: 1.125rem; }
a { color: var(--accent); }
input {
  width: 100%; margin: 20px 0 12px; padding: 12px 16px; font: inherit; color: inherit;
  background: var(--card); border: 1px solid var(--outline); border-radius: 12px;
}
nav, .tags { display: flex; flex-wrap: wrap; gap: 8px; }
nav a, .tags span {
  border-radius: 99px; background: var(--tint); color: var(--accent); font-weight: 600;
}
nav a { padding: 11px 16px; text-decoration: none; }
.tags span { padding: 3px 10px; font-size: 0.8125rem; }
article {
  display: grid; gap: 12px; margin-top: 12px; padding: 16px; break-inside: avoid;
  background: var(--card); border: 1px solid var(--line); border-radius: 16px; scroll-margin: 16px;
  content-visibility: auto; contain-intrinsic-size: auto 200px;
}
article:target { border-color: var(--accent); }
.caption { color: var(--muted); font-size: 0.875rem; }
.caption b { color: var(--accent); }
.text { white-space: pre-wrap; }
.media { display: grid; gap: 8px; grid-template-columns: repeat(auto-fit, minmax(220px, 1fr)); }
img, video {
  display: block; width: 100%; aspect-ratio: 16 / 10; border-radius: 12px; background: #2f385c;
}
img { object-fit: contain; }
audio { width: 100%; }
.audio { grid-column: 1 / -1; order: 1; }
.note { padding-left: 12px; border-left: 2px solid var(--accent); }
#no-results { margin-top: 32px; text-align: center; }
@media print { input, nav { display: none; } }
`;

/** Without scripts, the page shows every technique and no search field. */
export const PAGE_SCRIPT = String.raw`
const normalizeText = (text) => text.normalize('NFD').replace(/[\p{M}\p{Pd}\s]/gu, '').toLowerCase();
const searchField = document.querySelector('input');
const articles = [...document.querySelectorAll('article')];
const searchTexts = articles.map((article) => normalizeText(article.textContent));

function filterTechniques() {
  const terms = searchField.value.split(/\s+/).map(normalizeText);
  articles.forEach((article, index) => {
    article.hidden = !terms.every((term) => searchTexts[index].includes(term));
  });
  for (const section of document.querySelectorAll('section')) {
    section.hidden = !section.querySelector('article:not([hidden])');
  }
  document.querySelector('#no-results').hidden = articles.some((article) => !article.hidden);
}

searchField.hidden = articles.length === 0;
searchField.addEventListener('input', filterTechniques);
document.addEventListener('click', (event) => {
  if (!event.target.closest('a[href^="#"]')) return;
  searchField.value = '';
  filterTechniques();
});
`;
