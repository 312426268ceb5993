// Only a web page starts with a preview.

export const dismissPreview: () => void = () => undefined;

export const letThroughPreview: () => void = () => undefined;
