.stage {
  position: relative;
  overflow: hidden;
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  overflow: hidden;
  border-radius: var(--corner-radius);
  background: light-dark(#f4f5f6, #021526);
  box-shadow:
    0 0 0 10px #10151b,
    0 0 0 12px #56616d,
    0 28px 60px #02152659;
  color: light-dark(#021526, #f2f6fa);
  transform: translate(-50%, -50%) scale(var(--scale));

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

/* The blend mode keeps both overlays legible on light and dark screens. */
.status-bar,
.home-indicator {
  position: absolute;
  color: #ffffff;
  mix-blend-mode: exclusion;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(8px + var(--corner-radius) * 0.6);
  font:
    14px Poppins-SemiBold,
    sans-serif;
}

.battery {
  width: 20px;
  height: 8px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
