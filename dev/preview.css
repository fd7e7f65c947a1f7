@font-face {
  font-family: 'DMSans-Regular';
  src: url('../assets/fonts/DMSans-Regular.ttf');
}

@font-face {
  font-family: 'DMSans-Medium';
  src: url('../assets/fonts/DMSans-Medium.ttf');
}

@font-face {
  font-family: 'DMSans-Bold';
  src: url('../assets/fonts/DMSans-Bold.ttf');
}

@font-face {
  font-family: 'Manrope-Bold';
  src: url('../assets/fonts/Manrope-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* On a phone an SVG is laid out like any view: it does not shrink, and it paints in tree order. */
svg {
  position: relative;
  flex-shrink: 0;
}

/* A phone has no permanent scroll bars. */
* {
  scrollbar-width: none;
}

/* The box around an input shows its focus. */
input,
textarea {
  outline: none;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/*
 * A phone detaches the tabs that are not selected. React Navigation's browser fallback only moves
 * them behind, where they would be restyled and painted again at each tab switch.
 */
#root [style*='z-index: -1'] {
  content-visibility: hidden;
}

#root [style*='z-index: -1'] > * {
  pointer-events: auto;
}
