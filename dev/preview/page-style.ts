/** Set `preview.fontScale` in localStorage and reload, with mobile emulation on. */
export const previewFontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);

/** Makes the page behave like a phone screen: scaled text, and no focus ring inside fields. */
export function installPageStyle(): void {
  const style = document.createElement('style');
  style.textContent = `
    html, html * { text-size-adjust: ${previewFontScale * 100}% !important; }
    html svg, html svg * { text-size-adjust: 100% !important; }
    /* In a browser, a gesture detector blocks all scrolling that starts on it. On a phone it does not. */
    [style*='touch-action: none'] { touch-action: pan-y !important; }
    [data-testid='photo-pager'] [style*='touch-action: none'] { touch-action: pan-x !important; }
    input, textarea { outline: none; }
    /* The browser's Switch ignores thumbColor while it is on. */
    div:has(> input[role='switch']) > div:nth-child(2) { background-color: #FFFDF8 !important; }
  `;
  document.head.append(style);
}
