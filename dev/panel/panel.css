body:has(.preview-page) {
  margin: 0;
}

.preview-page {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  height: 100vh;
  background: radial-gradient(circle at 40% 40%, #eef1f4, #dde2e7);
}

.panel {
  overflow-y: auto;
  padding: 20px 24px;
  background: #021526;
  color: #f2f6fa;
  color-scheme: dark;
  font:
    13px/1.4 Poppins-Regular,
    sans-serif;

  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font:
      20px/1.4 Poppins-Bold,
      sans-serif;
  }
  h2 {
    font:
      14px/1.4 Poppins-SemiBold,
      sans-serif;
  }
  p {
    color: #9fb0c0;
    font-size: 12px;
  }
  h2 + p {
    margin-top: -6px;
  }
  [role='alert'] {
    flex-basis: 100%;
    order: 1;
    color: #ffc46b;
  }

  section {
    display: grid;
    gap: 8px;
    margin-top: 16px;
    padding-top: 16px;
    border-top: 1px solid #1b3650;
  }

  button,
  input {
    box-sizing: border-box;
    min-height: 36px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: inherit;
    font:
      13px Poppins-Medium,
      sans-serif;

    &:focus-visible {
      outline: 2px solid #f2522e;
    }
  }

  button {
    cursor: pointer;
  }

  input {
    width: 100px;
    padding: 0 12px;
    border: 1px solid #2a4259;
    font-size: 15px;
  }

  .button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;

    > * {
      flex-grow: 1;
    }
    &.compact .action {
      padding: 0 6px;
      font-size: 12px;
    }
  }

  .action {
    padding: 0 12px;
    background: #1b3650;

    &.primary {
      background: #d23a16;
    }
    &:hover {
      filter: brightness(1.15);
    }
    &:active,
    &[aria-disabled='true'] {
      opacity: 0.6;
    }
  }

  .segmented {
    display: flex;
    padding: 3px;
    border-radius: 10px;
    background: #10263a;

    button {
      flex: auto;
      min-height: 30px;
      color: #9fb0c0;
      font-size: 12px;
    }
    [aria-pressed='true'] {
      background: #2a4259;
      color: #ffffff;
    }
  }

  .toggle {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 26px;
    padding: 0;
    text-align: left;

    &::after {
      content: '';
      flex: none;
      width: 38px;
      height: 22px;
      border-radius: 11px;
      background: radial-gradient(circle, #ffffff 8px, transparent 9px) 0 0 /
        22px 22px no-repeat #2a4259;
      transition: background 0.15s;
    }

    &[aria-checked='true']::after {
      background-color: #f2522e;
      background-position: 100% 0;
    }
  }
}
