import { observable } from '@legendapp/state';

/**
 * In the Bubble layout the bubbles cover Today, which is the first route. The app therefore opens
 * on them, and Android's back returns to them from every other area.
 */
export const isBubbleHomeOpen$ = observable(true);
