import { fonts, lightColors as colors } from '@/constants/theme';

/** Paper is white in both themes. Lists use inline blocks, which every engine breaks across pages. */
export const REPORT_CSS = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
  font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
h1, h2, p { margin: 0; }
h1 { font: 22pt/1.2 ${fonts.heading}, serif; }
h2 { margin: 18pt 0 5pt; font: 13pt ${fonts.heading}, serif; break-after: avoid; }
h2 small { margin-left: 6pt; font: 9pt -apple-system, Roboto, Arial, sans-serif;
  color: ${colors.textSecondary}; }
.masthead { display: flex; justify-content: space-between; align-items: baseline;
  margin-bottom: 14pt; padding-bottom: 6pt; border-bottom: 2pt solid ${colors.accent}; }
.brand { font: 14pt ${fonts.heading}, serif; color: ${colors.accent}; }
.label { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.8pt; text-transform: uppercase;
  color: ${colors.textSecondary}; }
.muted { color: ${colors.textSecondary}; }
.notable { color: ${colors.warning}; font-weight: 600; }
.figure { font-family: ${fonts.figure}, monospace; white-space: nowrap; }
.text { white-space: pre-wrap; }
.intro { margin-bottom: 6pt; }
.panel { display: flex; gap: 16pt; padding: 14pt; border-radius: 12pt;
  background: ${colors.background}; break-inside: avoid; }
.panel > div { flex: 1; min-width: 0; }
.photo { flex: none; width: 150pt; height: 150pt; border-radius: 9pt; object-fit: cover; }
.facts { display: flex; flex-wrap: wrap; gap: 8pt 14pt; margin-top: 10pt; }
.facts > div { flex: 0 1 auto; min-width: 28%; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
td { padding: 5pt 0; border-top: 0.5pt solid ${colors.border}; vertical-align: top; }
td.date { width: 84pt; padding-right: 8pt; color: ${colors.textSecondary}; white-space: nowrap; }
td.figure { padding-left: 14pt; text-align: right; width: 1%; }
.totals { width: 55%; margin: 12pt 0 0 auto; break-inside: avoid; }
.totals tr:last-child td { border-top: 1.5pt solid ${colors.text}; font-size: 13pt;
  font-weight: 600; }
.entries { font-size: 0; }
.entry { display: inline-flex; gap: 6pt; width: 50%; padding: 3pt 10pt 3pt 0; font-size: 9pt;
  border-top: 0.5pt solid ${colors.border}; vertical-align: top; break-inside: avoid; }
.entry > .muted { flex: none; min-width: 62pt; white-space: nowrap; }
.narrow .entry { width: 33.33%; }
svg { display: block; width: 100%; margin-bottom: 8pt; break-inside: avoid; }
footer { margin-top: 20pt; font-size: 8pt; color: ${colors.textSecondary}; break-inside: avoid; }
`;
