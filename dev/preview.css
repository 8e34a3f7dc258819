@font-face {
  font-family: Arimo-Regular;
  src: url('../fonts/Arimo-Regular.ttf');
}
@font-face {
  font-family: Arimo-Bold;
  src: url('../fonts/Arimo-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}

/* A covered screen keeps its layout on a phone. In a browser the stack gives it
   display: none, where FlashList measures rows of no height and mounts them all. */
#root [style*='display: none']:has(> [aria-hidden='true']),
#root [style*='display: none'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden !important;
}

/* A phone has overlay scroll bars and does not select text on a drag. */
#root div {
  scrollbar-width: none;
  user-select: none;
}

#root.framed {
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #d8dde5;
  color: #14233a;
  font: 15px/1.4 Arimo-Regular;
}
.framed iframe {
  width: 390px;
  height: min(844px, 94vh);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 40px rgb(20 35 58 / 25%);
}
.framed aside {
  display: grid;
  gap: 14px;
  width: 250px;
}
.framed h1,
.framed p {
  margin: 0;
}
.framed a {
  color: #0a5596;
}
