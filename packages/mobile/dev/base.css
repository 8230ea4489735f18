/* Fonts and the full-height root, for both the phone and the panel. */
@font-face {
  font-family: 'IBMPlexSansArabic-Regular';
  src: url('../src/assets/fonts/IBMPlexSansArabic-Regular.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Medium';
  src: url('../src/assets/fonts/IBMPlexSansArabic-Medium.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-SemiBold';
  src: url('../src/assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'IBMPlexSansArabic-Bold';
  src: url('../src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
