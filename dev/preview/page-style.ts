/** Set `preview.fontScale` in localStorage and reload, with mobile emulation on. */
export const previewFontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);

// The browser's Switch, by its inline size and by the default colour of its thumb while it is on.
// With a :has() selector, each change to a list would recalculate the styles of the whole page.
const SWITCH = "[style*='height: 20px; width: 40px']";
const ACTIVE_THUMB = "[style*='background-color: rgb(0, 150, 136)']";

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
    /* Gives the browser's Switch the size and shape of a phone's. */
    ${SWITCH} { width: 51px !important; height: 31px !important; }
    ${SWITCH} > div:first-child { height: 100%; border-radius: 16px !important; }
    ${SWITCH} > div:nth-child(2) {
      width: 27px !important; height: 27px !important; margin: 0 !important; left: 2px !important;
      background-color: #FFFDF8 !important; box-shadow: none !important;
    }
    ${SWITCH} > div${ACTIVE_THUMB} { left: 22px !important; }
  `;
  document.head.append(style);
}
