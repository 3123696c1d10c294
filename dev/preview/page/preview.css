@font-face {
  font-family: Inter-Regular;
  src: url('/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  overscroll-behavior: none;
}

body {
  margin: 0;
  overflow: hidden;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
}

/* A phone draws no focus ring, whereas the browser focuses each modal that opens. */
:focus {
  outline: none;
}

/* On a desktop the page has a phone's size. The transform keeps fixed-position modals inside it. */
@media (min-width: 600px) and (min-height: 500px) {
  html {
    display: grid;
    place-items: center;
    background: #e4e7ec;
  }

  body {
    width: 390px;
    height: min(844px, 100vh);
    transform: translateZ(0);
    contain: paint;
    box-shadow: 0 4px 24px #10182833;
  }
}

/* The stand-ins for the PDF view and the web views. */
.fitted-content {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  border: 0;
  object-fit: contain;
}
