export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
export const WIDE = { viewport: { width: 1280, height: 844 }, isMobile: false, hasTouch: false };
