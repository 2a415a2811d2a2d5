/** Portrait sizes in points, at 72 points an inch. */
export const PAPER_SIZES = {
  A4: {width: 595, height: 842},
  Letter: {width: 612, height: 792},
};

export type PaperSize = keyof typeof PAPER_SIZES;

/** 14 mm. */
export const PAGE_MARGIN_POINTS = 40;

/** Sets the size and margin in CSS, for printers that are based on Chromium. */
export function addPageRule(html: string, paperSize: PaperSize): string {
  const rule = `@page { size: ${paperSize}; margin: ${PAGE_MARGIN_POINTS}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
