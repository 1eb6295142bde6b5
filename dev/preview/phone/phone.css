html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

:root {
  --system-font: 'Inter Variable';
}

:root[data-platform='android'] {
  --system-font: 'Roboto Variable';
}

/* react-native-web marks text with dir="auto"; the icon font is set inline. */
:is([dir='auto'], input, textarea):not([style*='MaterialDesignIcons']) {
  font-family: var(--system-font), sans-serif !important;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

/* react-native-web applies a switch's thumbColor only while it is off. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  box-sizing: border-box;
  padding: 6px 30px 0 36px;
  font: 600 16px var(--system-font);
}

[data-platform='android'] .status-bar {
  padding-inline: 24px;
  font: 500 14px var(--system-font);
}

.status-bar time {
  flex: 1;
}

.status-bar svg {
  width: 18px;
  fill: currentColor;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.scene,
.scene-card {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
}

.scene[data-covered='true'] {
  visibility: hidden;
}

.scene[data-style='pageSheet'] {
  background: #0a0b0b;
}

/* The edge of the screen beneath an iOS page sheet. */
.scene[data-style='pageSheet']::before {
  content: '';
  position: absolute;
  inset: 50px 16px auto;
  height: 40px;
  border-radius: 14px;
  background: #80838099;
}

.scene[data-style='pageSheet'] > .scene-card {
  top: 60px;
  border-radius: 24px 24px 0 0;
  overflow: clip;
}

.scene[data-style='formSheet'] > .scene-card {
  top: auto;
  border-radius: 24px 24px 0 0;
  overflow: clip;
}

.scene-backdrop {
  position: absolute;
  inset: 0;
  background: #0007;
}

.scene-grabber {
  position: absolute;
  top: 8px;
  left: calc(50% - 18px);
  width: 36px;
  height: 5px;
  border-radius: 3px;
  background: #8888;
}

@media (prefers-reduced-motion: no-preference) {
  .scene[data-style='push'] > .scene-card {
    animation: enter-from-side 220ms ease-out;
  }

  .scene[data-style$='Sheet'] > .scene-card {
    animation: enter-from-bottom 260ms ease-out;
  }
}

@keyframes enter-from-side {
  from {
    opacity: 0;
    translate: 25% 0;
  }
}

@keyframes enter-from-bottom {
  from {
    translate: 0 100%;
  }
}

.pdf-pages {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
