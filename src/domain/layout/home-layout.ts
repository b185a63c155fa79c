export const LAYOUT_CHOICES = ['automatic', 'tab', 'split', 'bubble'] as const;

export type LayoutChoice = (typeof LAYOUT_CHOICES)[number];
export type HomeLayout = Exclude<LayoutChoice, 'automatic'>;

export const SPLIT_MIN_WIDTH = 700;
/** From this window width, Split also shows a list beside its open item. */
export const LIST_DETAIL_MIN_WIDTH = 1000;

export function resolveLayout(choice: LayoutChoice, windowWidth: number): HomeLayout {
  if (choice === 'tab' || choice === 'bubble') return choice;
  return windowWidth >= SPLIT_MIN_WIDTH ? 'split' : 'tab';
}
