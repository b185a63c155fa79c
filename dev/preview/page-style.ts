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
    /* A covered screen keeps its layout on a phone. Without one, a list would render all its rows. */
    [inert][style*='display: none'] { display: flex !important; visibility: hidden; opacity: 0; }
    input, textarea { outline: none; text-overflow: ellipsis; }
  `;
  document.head.append(style);
}
