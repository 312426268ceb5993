/** Only a web page starts with a preview. */
export const dismissLinkPreview: () => void = () => undefined;
