body {
  margin: 0;
}

.workbench {
  --surface: light-dark(#fff, #1c201e);
  --fill: light-dark(#eeede8, #2b302d);
  --secondary: light-dark(#5c635f, #a5ada8);
  --accent: light-dark(#14604f, #7fd1b7);
  display: flex;
  justify-content: center;
  align-items: center;
  gap: clamp(16px, 5vw, 64px);
  box-sizing: border-box;
  height: 100vh;
  padding: 0 16px;
  background: light-dark(#deded6, #121514);
  color: light-dark(#171c1a, #f2f3f0);
  font:
    13px/18px 'Inter Variable',
    sans-serif;
}

.device {
  flex: none;
  height: min(844px, 100vh - 44px);
  border: 8px solid light-dark(#1a1c1b, #3a403d);
  border-radius: 54px;
  overflow: hidden;
  box-shadow: 0 24px 60px #0003;
}

.device[data-platform='android'] {
  border-radius: 38px;
}

.device iframe {
  display: block;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  gap: 10px;
  box-sizing: border-box;
  width: 340px;
  max-height: 100vh;
  padding: 16px 0;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel header {
  padding: 0 14px 2px;
}

.panel h1 {
  margin: 0 0 4px;
  font-size: 20px;
  line-height: 26px;
  letter-spacing: -0.3px;
}

.panel h2 {
  margin: 0;
  font-size: 14px;
}

.panel p {
  margin: 0;
  color: var(--secondary);
  overflow-wrap: anywhere;
}

.panel section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--surface);
}

.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 26px;
}

.row output {
  font-weight: 600;
  user-select: all;
}

.row input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--accent);
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.panel :is(button, select) {
  min-height: 26px;
  padding: 4px 10px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.panel :is(select, .segments) {
  width: 170px;
}

.panel button:active {
  opacity: 0.7;
}

.panel :is(.primary, [aria-pressed='true']) {
  background: var(--accent);
  color: light-dark(#fff, #06281f);
}

.segments {
  display: flex;
  border-radius: 8px;
  background: var(--fill);
}

.segments button {
  flex: 1;
}
