html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from the padding of this probe element. */
body.has-system-bars > div[style*='safe-area-inset'] {
  padding: 24px 0 16px !important;

  @media (min-height: 800px) {
    padding: 54px 0 34px !important;
  }
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#e8e9eb, #0b0c0d);
  color: CanvasText;
  color-scheme: light dark;
  font:
    14px/20px PretendardStd-Regular,
    sans-serif;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 36px;
  box-shadow: 0 12px 40px #0003;
}

.desktop form {
  display: grid;
  width: 220px;
  gap: 14px;
}

.desktop h1 {
  font:
    19px PretendardStd-Bold,
    sans-serif;
}

.desktop label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.desktop button,
.desktop select {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  background: Canvas;
}
