@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

* {
  /* Yoga gives a flex item no automatic minimum, so a long word wraps instead of overflowing. */
  min-width: 0;
  scrollbar-width: none;
}

body {
  margin: 0;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The phone frame's insets, on the element that react-native-safe-area-context measures. */
.framed > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.framed::after {
  content: '';
  position: fixed;
  z-index: 10000;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: light-dark(#1c1c1e, #fff);
}

/*
 * React Native Web draws an old Material switch; these rules draw the iOS one. Each `:has()` ends
 * its selector, because one before a combinator restyles the whole page on every DOM change.
 */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.45;
}

div:has(+ div + input[role='switch']) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background-color: #fff !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
}

div:has(+ input[role='switch']:checked) {
  left: 20px;
}

.auth-browser {
  position: fixed;
  z-index: 9999;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding-top: 47px;
  background: light-dark(#f5f5f7, #161618);

  > button {
    align-self: flex-start;
    padding: 12px 16px;
    border: 0;
    background: none;
    color: light-dark(#0a5fc2, #64afff);
    font: 17px Inter-Medium;
  }
}

.oauth-view,
.html-message {
  width: 100%;
  border: 0;
  background: #fff;
  color-scheme: light;
}

.oauth-view {
  flex: 1;
}

.date-time-input {
  padding: 14px 16px;
  border: 1px solid light-dark(#e3e3e8, #2c2c2e);
  border-radius: 12px;
  background: none;
  font: 17px Inter-Medium;
}

/*
 * A phone keeps the layout of a covered screen. Under `display: none`, FlashList would measure
 * every row as empty and mount the whole list.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
