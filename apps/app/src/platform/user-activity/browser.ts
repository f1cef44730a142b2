const EVENT_TYPES = ['pointerdown', 'keydown', 'wheel'];

// The capture phase also sees the events whose propagation a text field stops.
const OPTIONS = { capture: true, passive: true };

export function subscribeToUserActivity(listener: () => void): () => void {
  EVENT_TYPES.forEach((type) => window.addEventListener(type, listener, OPTIONS));
  return () => EVENT_TYPES.forEach((type) => window.removeEventListener(type, listener, OPTIONS));
}
