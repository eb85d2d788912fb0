@import '../fonts.css';

html {
  --inset-top: 47px;
  --inset-bottom: 34px;
  background: #c4401c;
  -webkit-font-smoothing: antialiased;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A phone grows a multi-line text field with its text. */
textarea {
  field-sizing: content;
}

/* `env(safe-area-inset-*)` is 0 on a desktop. This sets it on the element that SafeAreaProvider measures. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone rotates a view without drawing it again. */
[style*='rotate('] {
  will-change: transform;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 26px 0 32px;
  color: #ffffff;
  font: 15px Figtree-SemiBold;
}

.status-bar time {
  margin-right: auto;
}

.home-indicator {
  inset: auto calc(50% - 60px) 9px;
  height: 5px;
  border-radius: 3px;
  background: rgb(140 130 125 / 70%);
}
