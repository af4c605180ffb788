:root {
  color-scheme: light dark;
}
body {
  background: light-dark(#e6ecf0, #05090c);
  color: light-dark(#14202a, #e5eaed);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-width: 0;
}
.loading-message,
.lock-message {
  margin: auto;
  padding: 24px;
}

/* The delay hides the message while the lock is merely being acquired. */
.lock-message {
  animation: appear 1s step-end;
}
@keyframes appear {
  from {
    visibility: hidden;
  }
}

.panel-content {
  box-sizing: border-box;
  width: 330px;
  max-height: 100vh;
  padding: 16px;
  overflow-y: auto;
}
.panel h2 {
  margin: 24px 0 8px;
  font-size: 16px;
}
.panel h3 {
  margin: 16px 0 4px;
  font-size: 13px;
}
.panel ul {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
.panel li,
.permission {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-bottom: 4px;
  padding: 8px;
  border-radius: 8px;
  background: light-dark(#fff, #1b2125);
}
.panel li span,
.checkbox {
  display: block;
  overflow-wrap: anywhere;
}
.permission.highlighted {
  outline: 2px solid #1a9bcb;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.panel-content button,
.print-preview button,
.print-preview a {
  padding: 6px 10px;
  border: 1px solid #788690;
  border-radius: 8px;
  background: light-dark(#fff, #262d32);
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}
.handle {
  display: none;
}

@media (max-width: 799px) {
  .panel {
    position: fixed;
    inset: 0 0 0 auto;
    z-index: 1;
    background: light-dark(#e6ecf0, #05090c);
  }
  .panel:not(.open) .panel-content {
    display: none;
  }
  .handle {
    position: absolute;
    top: 45%;
    right: 100%;
    display: block;
    width: 8px;
    height: 56px;
    padding: 0;
    border: 0;
    border-radius: 8px 0 0 8px;
    background: #78869099;
  }
  .panel.open .handle {
    width: 32px;
  }
}

.system-prompt-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0006;
}
.system-prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  width: 270px;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  font-size: 17px;
  text-align: center;
}
.system-prompt strong {
  grid-column: span 2;
  padding: 20px 16px;
}
.system-prompt button {
  height: 44px;
  border: 0;
  border-top: 1px solid #8886;
  background: none;
  color: light-dark(#0060df, #5aaaff);
  font: inherit;
}

.print-preview {
  position: fixed;
  inset: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 12px;
  background: #000c;
}
.print-preview iframe {
  flex: 1;
  box-sizing: border-box;
  width: min(794px, 100%);
  padding: min(48px, 4vw);
  border: 0;
  background: #fff;
  color-scheme: light;
}
