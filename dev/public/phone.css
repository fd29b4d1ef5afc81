/* Makes a browser window look and measure like a phone screen. */

:root {
  --inset-top: 54px;
  --inset-bottom: 34px;
  --text: light-dark(#17151f, #f4f2fa);
  --text-secondary: light-dark(#605c70, #a9a4ba);
  --background: light-dark(#f5f4f9, #0c0b10);
  --surface: light-dark(#ffffff, #1a1822);
  --surface-muted: light-dark(#ebe9f2, #272432);
  --accent: light-dark(#6132d4, #b49bff);
  --on-accent: light-dark(#ffffff, #1a0e40);
  color-scheme: light dark;
}

/* A phone with a home button. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  color: var(--text);
  background: var(--background);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

* {
  font-family: Inter, 'Noto Sans CJK JP', system-ui, sans-serif !important;
  outline: none;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0, and offers no way to set it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}

.status-bar {
  position: fixed;
  z-index: 10000;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: var(--inset-top);
  font-size: min(16px, calc(var(--inset-top) * 0.6));
  font-weight: 600;
  pointer-events: none;
}

.status-bar-icons {
  display: flex;
  align-items: center;
  gap: 5px;
}

.sample-marker {
  height: min(28px, calc(var(--inset-top) - 4px));
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  color: #ffffff;
  background: light-dark(#000000, #272432);
  font-size: 11px;
  font-weight: 600;
  cursor: pointer;
  pointer-events: auto;
}

.home-indicator {
  position: fixed;
  z-index: 10000;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

.date-time-picker {
  position: relative;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--surface-muted);
  font-size: calc(16px * var(--text-scale, 1));
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.date-time-picker input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
