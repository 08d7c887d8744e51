import type { PreviewOptions } from '@deskfolk/contract';

const PALETTES = {
  light: {
    page: '#FFFFFF',
    ink: '#0F172A',
    muted: '#475569',
    border: '#E2E8F0',
    wash: '#F8FAFC',
    link: '#1D4ED8',
  },
  dark: {
    page: '#0B1120',
    ink: '#F1F5F9',
    muted: '#94A3B8',
    border: '#334155',
    wash: '#111A2E',
    link: '#93C5FD',
  },
};

export function buildStyleSheet(theme: PreviewOptions['theme']): string {
  const { page, ink, muted, border, wash, link } = PALETTES[theme];
  return `
html { color-scheme: ${theme}; background: ${page}; color: ${ink}; -webkit-text-size-adjust: 100%; }
body { max-width: 44rem; margin: 0 auto; padding: 16px 16px 48px; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
main > :first-child { margin-top: 0; }
h1, h2, h3, h4, h5, h6 { margin: 1.4em 0 0.5em; font-size: 1rem; line-height: 1.25; }
h1 { font-size: 1.5rem; }
h2 { font-size: 1.2rem; }
a { color: ${link}; }
img { max-width: 100%; height: auto; }
ul, ol { padding-inline-start: 24px; }
li:has(> input) { list-style: none; margin-inline-start: -24px; }
hr { border: 0; border-top: 1px solid ${border}; }
blockquote { margin-inline: 0; padding-inline-start: 12px; border-inline-start: 3px solid ${border}; color: ${muted}; }
pre { overflow-x: auto; }
pre, aside { padding: 12px; border: 1px solid ${border}; border-radius: 12px; background: ${wash}; }
aside { margin-bottom: 16px; color: ${muted}; }
table { display: block; overflow-x: auto; margin: 16px 0; border-collapse: collapse; font-size: 0.875rem; font-variant-numeric: tabular-nums; }
td, th { padding: 8px 12px; border: 1px solid ${border}; vertical-align: top; }
td p, th p { margin: 0; }
th, .sheet tr:first-child { background: ${wash}; font-weight: 600; }
.sheet div { width: max-content; max-width: 16rem; white-space: pre-wrap; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; }
.notice { padding-top: 48px; text-align: center; }
.notice h1 { font-size: 1.2rem; }
.notice p { color: ${muted}; }
.button { display: inline-block; margin-top: 8px; padding: 12px 24px; border-radius: 12px; background: ${ink}; color: ${page}; font-weight: 600; text-decoration: none; }
.button:active { opacity: 0.7; }`;
}
