@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * A covered screen keeps its layout on a phone. The navigator's browser
 * build sets `display: none`, so its list rows would measure 0 px.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's scroll indicators take no width and its inputs have no outline. */
#root * {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

.preview,
dialog {
  color: light-dark(#0d2230, #eaf2f7);
  font: 15px/1.4 Figtree-Regular;
}

.preview {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: light-dark(#dbe3ea, #1b2a35);
}

.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 40px #0004;
}

.preview aside {
  display: grid;
  gap: 12px;
  width: 260px;
}

.preview h1 {
  margin: 0;
  font: 24px Figtree-Bold;
}

.preview p {
  margin: 0;
}

.preview label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.preview select {
  width: 150px;
}

.preview a {
  color: light-dark(#08639a, #7ccbf5);
}

:is(.preview, dialog) :is(button, select),
.date-time-input {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid light-dark(#b4c3ce, #3d5364);
  border-radius: 12px;
  color: inherit;
  background: light-dark(#fff, #13222d);
  font: inherit;
}

.date-time-input {
  color: light-dark(#0d2230, #eaf2f7);
  font: 19px Figtree-SemiBold;
}

dialog[open] {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 720px;
  border: 0;
  border-radius: 16px;
}

dialog pre {
  margin: 0;
  overflow: auto;
  font-size: 12px;
  white-space: pre-wrap;
}

@media (max-width: 759px) {
  .preview iframe {
    width: 100%;
    height: 100vh;
    border-radius: 0;
  }

  .preview aside {
    display: none;
  }
}
