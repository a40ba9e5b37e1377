@font-face {
  font-family: 'JetBrainsMono-Bold';
  src: url('../../src/assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: 'JetBrainsMono-Medium';
  src: url('../../src/assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: 'Manrope-Bold';
  src: url('../../src/assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: 'Manrope-ExtraBold';
  src: url('../../src/assets/fonts/Manrope-ExtraBold.ttf');
}
@font-face {
  font-family: 'Manrope-Medium';
  src: url('../../src/assets/fonts/Manrope-Medium.ttf');
}
@font-face {
  font-family: 'Manrope-SemiBold';
  src: url('../../src/assets/fonts/Manrope-SemiBold.ttf');
}

html {
  height: 100%;
  background: #000;
  color-scheme: dark;
}

/* The transform keeps sheets, which are position: fixed, inside the column. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws neither scroll bars nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
