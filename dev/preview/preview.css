@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Regular.ttf');
}

@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}

@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../mobile/assets/fonts/JetBrainsMono-Medium.ttf');
}

html {
  height: 100%;
  color-scheme: light dark;
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#eff3f1, #121618);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone. Without it, a list would mount all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A browser scrolls even a hidden overflow to a field that takes the focus in a rising sheet. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}

@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: light-dark(#ced4d0, #050607);
  }

  /* The transform makes the body the containing block of modals, which have fixed positions. */
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 36px;
    box-shadow: 0 0 0 10px light-dark(#16201b, #2d3539);
    transform: translateZ(0);
  }

  #root {
    box-sizing: border-box;
    padding-top: 24px;
  }
}
