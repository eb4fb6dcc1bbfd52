// The app runs in an iframe, and the control panel in the page around it.

/** Called in the app's window. Does nothing when the app runs alone. */
export function notifyPanel(name, detail) {
  const event = new CustomEvent(`mullion:${name}`, {detail, bubbles: true});
  window.frameElement?.dispatchEvent(event);
}

/** Called in the panel's window. Returns a function that unsubscribes. */
export function subscribeToApp(name, listener) {
  const handleEvent = event => listener(event.detail);
  window.addEventListener(`mullion:${name}`, handleEvent);
  return () => window.removeEventListener(`mullion:${name}`, handleEvent);
}
