/** Set `preview.fontScale` in localStorage and reload, with mobile emulation on. */
export const previewFontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);

const SWITCH = "div:has(> input[role='switch'])";

/** Makes the page behave like a phone screen: scaled text, and no focus ring inside fields. */
export function installPageStyle(): void {
  const style = document.createElement('style');
  style.textContent = `
    html, html * { text-size-adjust: ${previewFontScale * 100}% !important; }
    html svg, html svg * { text-size-adjust: 100% !important; }
    /* In a browser, a gesture detector blocks all scrolling that starts on it. On a phone it does not. */
    [style*='touch-action: none'] { touch-action: pan-y !important; }
    [data-testid='photo-pager'] [style*='touch-action: none'] { touch-action: pan-x !important; }
    input, textarea { outline: none; text-overflow: ellipsis; }
    /* Gives the browser's Switch the size and shape of a phone's. */
    ${SWITCH} { width: 51px !important; height: 31px !important; }
    ${SWITCH} > div:first-child { height: 100%; border-radius: 16px !important; }
    ${SWITCH} > div:nth-child(2) {
      width: 27px !important; height: 27px !important; margin: 0 !important; left: 2px !important;
      background-color: #FFFDF8 !important; box-shadow: none !important;
    }
    ${SWITCH}:has(:checked) > div:nth-child(2) { left: 22px !important; }
  `;
  document.head.append(style);
}
