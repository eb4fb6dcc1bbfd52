const MAX_TAP_DISTANCE = 10;

// On a phone, pressing a button leaves the focus in the text input.
function preventFocusChange(event) {
  if (!event.target.closest('input, textarea, dialog')) {
    event.preventDefault();
  }
}

/** Makes the mouse behave as a finger does. */
export function installTouchBehavior() {
  let pointerDownEvent = null;

  // A browser ends a mouse drag with a click; a swipe is not also a press.
  function suppressClickAfterDrag(event) {
    const isPointerClick = event.detail > 0 && pointerDownEvent;
    if (!isPointerClick) {
      return;
    }
    const distance = Math.hypot(
      event.clientX - pointerDownEvent.clientX,
      event.clientY - pointerDownEvent.clientY,
    );
    if (distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  }

  const options = {capture: true};
  window.addEventListener('mousedown', preventFocusChange, options);
  window.addEventListener('click', suppressClickAfterDrag, options);
  window.addEventListener(
    'pointerdown',
    event => {
      pointerDownEvent = event;
    },
    options,
  );
}
