/* Removes the browser behaviour that a phone does not have. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
}

body {
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* An input's intrinsic width would stop it from shrinking in a row. */
:where(input) {
  min-width: 0;
}

img {
  -webkit-user-drag: none;
}

[data-testid^='drag-handle'] {
  touch-action: none;
}

/* A page cannot set env(), so this pads the element that measures it. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top, env(safe-area-inset-top)) !important;
  padding-bottom: var(--inset-bottom, env(safe-area-inset-bottom)) !important;
}
