// From iOS 26, a swipe anywhere on a screen goes back, which would take the screen's own drags.
export const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };
