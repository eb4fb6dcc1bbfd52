/* Styled as the operating system, not as the app. */

.system-dialog {
  box-sizing: border-box;
  max-width: none;
  max-height: none;
  border: 0;
  outline: none;
  background: light-dark(#f2f2f7, #1c1c1e);
  color: light-dark(#111114, #f5f5f7);
  font:
    16px/1.3 system-ui,
    sans-serif;

  &::backdrop {
    background: #00000066;
  }
  form {
    display: flex;
    flex-direction: column;
    gap: 8px;
    height: 100%;
  }
  header {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  strong {
    display: block;
    overflow-wrap: anywhere;
  }
  small {
    color: light-dark(#5a5a60, #aeaeb2);
    font-size: 13px;
  }

  button {
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#ffffff, #2c2c2e);
    color: light-dark(#0a60d0, #6cb2ff);
    font: inherit;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
    &.system-primary {
      background: #0a60d0;
      color: #ffffff;
      font-weight: 600;
    }
  }
}

.system-sheet {
  width: min(100%, 460px);
  margin: auto auto 0;
  padding: 20px 16px calc(16px + var(--inset-bottom, 0px));
  border-radius: 16px 16px 0 0;

  header {
    margin-bottom: 12px;
  }
}

.system-file-type {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 54px;
  border-radius: 6px 14px 6px 6px;
  background: light-dark(#ffffff, #3a3a3c);
  box-shadow: 0 1px 3px #00000033;
  font-size: 11px;
  font-weight: 700;
  text-transform: uppercase;
}

.system-viewer {
  width: 100%;
  height: 100%;
  padding: var(--inset-top, 0px) 0 0;

  header {
    justify-content: space-between;
    padding: 8px 16px 0;
  }
  button {
    flex: none;
  }
  img,
  iframe {
    flex: 1;
    width: 100%;
    min-height: 0;
    border: 0;
    object-fit: contain;
  }
}
