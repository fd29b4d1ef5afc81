/* The control panel, and the phone frame beside it in a wide window. */

.desktop {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 40px;
  background: light-dark(#dcdae6, #15131c);
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid light-dark(#17151f, #3a3648);
  border-radius: 52px;
  background: var(--background);
}

.desktop aside {
  width: 400px;
  height: min(860px, 100vh - 24px);
  overflow-y: auto;
}

.panel-sheet {
  width: 100%;
  max-width: none;
  height: 82%;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 28px 28px 0 0;
  color: inherit;
  background: var(--background);
}

.panel-sheet::backdrop {
  background: rgb(0 0 0 / 45%);
}

.panel-sheet .panel {
  padding: 16px 16px 40px;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  font-size: 14px;
  line-height: 1.4;
}

.panel header {
  display: flex;
  justify-content: space-between;
  align-items: center;
}

.panel h1 {
  margin: 0 4px;
  font-size: 20px;
  font-weight: 800;
}

.panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 16px 16px;
  border-radius: 20px;
  background: var(--surface);
}

.panel-section h2 {
  margin: 0;
  font-size: 15px;
}

.panel p {
  margin: 0;
  color: var(--text-secondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.panel a {
  color: var(--accent);
}

.panel label {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  min-height: 32px;
}

.panel :is(button, select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 17px;
  color: inherit;
  background: var(--surface-muted);
  font-size: 13px;
  font-weight: 600;
}

.panel input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

.panel :focus-visible {
  outline: 2px solid var(--accent);
}

.panel button:enabled {
  cursor: pointer;
}

.panel button:is(:active, :disabled) {
  opacity: 0.6;
}

.panel button.primary {
  color: var(--on-accent);
  background: var(--accent);
}

.panel .button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel .notification-list {
  display: grid;
  gap: 6px;
  max-height: 220px;
  overflow-y: auto;
}

.panel button.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 8px;
  height: max-content;
  padding: 8px 12px;
  border-radius: 14px;
  text-align: start;
}

.panel button.notification :is(time, span) {
  color: var(--text-secondary);
  font-weight: 400;
}

.panel button.notification span {
  grid-column: span 2;
}
