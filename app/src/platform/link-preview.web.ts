/** Removes the name and photo that the server drew over the page while the app was loading. */
export function dismissLinkPreview(): void {
  document.getElementById('preview')?.remove();
}
