@font-face {
  font-family: Roboto-Regular;
  src: url('../../src/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../src/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Roboto-Bold;
  src: url('../../src/assets/fonts/Roboto-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  overflow: hidden;
  background: #dde3ea;
}

/* The body is the phone. Its transform makes it the containing block of modals. */
body {
  height: 100%;
  margin: 0;
  transform: translateZ(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: clip;
}

#dev {
  color: #14202b;
  font:
    14px/1.4 Roboto-Regular,
    sans-serif;
}
#dev h2 {
  margin: 0;
  font:
    15px Roboto-Bold,
    sans-serif;
}
#dev p {
  margin: 0;
}
#dev button,
#dev select {
  padding: 6px 10px;
  border: 1px solid #6f8f9a;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* What the operating system would draw: notification banners and system sheets. */
.banners {
  position: fixed;
  z-index: 10001;
  inset: 8px 8px auto;
  display: grid;
  gap: 6px;
}
#dev .banners button {
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #22303c;
  color: #fff;
  text-align: left;
}
.system-backdrop {
  position: fixed;
  z-index: 10000;
  inset: 0;
  display: grid;
  align-items: end;
  background: #14202b8c;
}
.system-sheet {
  display: grid;
  gap: 12px;
  padding: 20px 16px 24px;
  border-radius: 20px 20px 0 0;
  background: #f2f4f7;
  overflow-wrap: anywhere;
}
#dev .system-sheet button {
  min-height: 48px;
}

.panel {
  position: fixed;
  z-index: 10002;
  inset: 0 0 0 auto;
  display: none;
  box-sizing: border-box;
  width: 300px;
  padding: 16px;
  overflow: auto;
  background: #fff;
  overflow-wrap: anywhere;
}
.panel.open {
  display: block;
}
.panel section {
  display: grid;
  gap: 6px;
  margin-bottom: 18px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.panel button {
  text-align: left;
}
.panel code {
  white-space: nowrap;
}
.panel pre {
  font: inherit;
  white-space: pre-wrap;
}
#dev .panel-toggle {
  position: fixed;
  z-index: 10003;
  top: 45%;
  right: 0;
  padding: 8px 0;
  border-radius: 6px 0 0 6px;
  font-size: 10px;
  opacity: 0.7;
  writing-mode: vertical-rl;
}

@media (min-width: 760px) {
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: 16px 0 0 calc(50% - 357px);
  }
  #app,
  .panel {
    border-radius: 24px;
    box-shadow: 0 8px 30px #14202b33;
  }
  .panel {
    inset: 0 auto 0 414px;
    display: block;
  }
  .panel-toggle {
    display: none;
  }
}
