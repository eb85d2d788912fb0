@import '../fonts.css';

* {
  box-sizing: border-box;
}

body,
figure,
h1,
h2,
p {
  margin: 0;
}

button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

h1,
h2,
strong {
  font-family: Figtree-SemiBold;
  font-weight: normal;
}

.page {
  --backdrop: light-dark(#e6e0da, #0e0b0a);
  --panel: light-dark(#f9f6f3, #171211);
  --surface: light-dark(#ffffff, #241d1b);
  --muted: light-dark(#efe9e5, #342b28);
  --text: light-dark(#221a17, #f6efec);
  --text-secondary: light-dark(#645853, #b5a7a1);
  --primary: light-dark(#c4401c, #ff8a66);
  --on-primary: light-dark(#ffffff, #2a0e05);
  --container: light-dark(#fce6de, #43221a);
  --on-container: light-dark(#a8350f, #ffb49c);
  display: flex;
  min-width: min-content;
  min-height: 100vh;
  background: var(--backdrop);
  color: var(--text);
  font: 14px/1.35 Figtree-Regular;
  -webkit-font-smoothing: antialiased;
}

main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-evenly;
  gap: 16px;
  padding: 12px 16px;
}

figcaption {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 24px;
  margin-bottom: 8px;
}

.badge {
  padding: 2px 9px;
  border-radius: 12px;
  background: var(--panel);
  color: var(--text-secondary);
  font-size: 12px;
}

.badge.is-active {
  color: light-dark(#1b7a4b, #6fd6a0);
}

.screen {
  position: relative;
  box-sizing: content-box;
  width: 390px;
  height: clamp(640px, 100vh - 76px, 844px);
  overflow: clip;
  border: 9px solid light-dark(#1c1716, #3a312e);
  border-radius: 50px;
  background: #1c1716;
  box-shadow: 0 18px 40px rgb(40 20 10 / 22%);
}

.screen iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.screen iframe[inert] {
  opacity: 0;
}

/* The front camera. */
.screen::after {
  content: '';
  position: absolute;
  inset: 15px auto auto calc(50% - 9px);
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: #120e0d;
}

.screen output {
  position: absolute;
  inset: auto 24px 110px;
  padding: 10px 16px;
  border-radius: 18px;
  background: #342b28;
  color: #ffffff;
  text-align: center;
  overflow-wrap: anywhere;
  pointer-events: none;
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 88px 14px 48px;
  background: linear-gradient(165deg, #17303f, #3c3350 55%, #7d4038);
  color: #ffffff;
  font-size: 17px;
  text-align: center;
}

.system-screen time {
  margin-bottom: 28px;
  font: 80px/1 Figtree-SemiBold;
}

.system-screen .notification {
  padding: 12px 16px;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
  font-size: 14px;
}

.launcher {
  display: flex;
  align-items: center;
  align-self: center;
  gap: 10px;
  height: 52px;
  margin-top: auto;
  padding: 0 24px;
  border-radius: 26px;
  background: rgb(255 255 255 / 16%);
}

.launcher img {
  width: 28px;
}
