:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #fff;
  --muted: #eef1f5;
  --border: #e2e8f0;
  --text: #0f172a;
  --secondary: #475569;
  --accent: #086a8a;
  --tint: #e0f2f8;
  --warning: #92400e;
  --warning-tint: #fef3c7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --muted: #2b394f;
    --border: #323e54;
    --text: #f1f5f9;
    --secondary: #b6c2d2;
    --accent: #5cc8e8;
    --tint: #12384a;
    --warning: #fcd34d;
    --warning-tint: #42300f;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 40rem;
  margin: auto;
  padding: 0 16px 24px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 "Plus Jakarta Sans", Roboto, "Noto Naskh Arabic", system-ui, sans-serif;
  overflow-wrap: anywhere;
}
body:lang(ur) { line-height: 1.8; }
a { color: var(--accent); }
header, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 16px; }
header { justify-content: space-between; padding: 10px 0; }
header a, footer a { display: inline-block; min-width: 44px; padding: 10px 0; }
header b { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; }
footer { margin-top: 16px; color: var(--secondary); font-size: 0.8125rem; }
footer p { width: 100%; }
main, .body { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
h1 { font-size: 1.375rem; line-height: 1.4; }
h2 { font-size: 1.0625rem; }
ul { padding-inline-start: 20px; }
li + li { margin-top: 8px; }
img, .band { display: block; width: 100%; }
img { aspect-ratio: 16/9; object-fit: contain; background: var(--muted); }
.card { overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
.body { padding: 16px; }
.facts { padding: 8px 16px; }
.band { background: #9f1239; color: #fcd34d; }
.identity { background: linear-gradient(#086a8a, #063a4d); color: #fff; }
.code { font-weight: 700; letter-spacing: 0.2em; }
.text { white-space: pre-line; unicode-bidi: plaintext; }
.hint, dt { color: var(--secondary); font-size: 0.875rem; }
dl div { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 16px; padding: 8px 0; }
dl div + div { border-top: 1px solid var(--border); }
dd { font-weight: 600; }
.badge { display: inline-block; margin: 2px 0; padding: 3px 12px; border-radius: 16px; background: var(--tint); color: var(--accent); font-size: 0.8125rem; font-weight: 600; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--warning-tint); color: var(--warning); }
.button { padding: 12px; border-radius: 12px; background: var(--tint); font-weight: 700; text-align: center; text-decoration: none; }
.primary { background: #0a7ea4; color: #fff; }
.button:active { opacity: 0.8; }
