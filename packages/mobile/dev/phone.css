/* Makes the browser window behave like a phone's screen. */
body {
  overflow: hidden;
}

#root {
  display: flex;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* The app draws its own focus border. */
input,
textarea {
  outline: none;
}

/* A desktop browser resolves env(safe-area-inset-*) to 0; these are a notched phone's values. */
[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
}

[style*='safe-area-inset-bottom'] {
  padding-bottom: 34px !important;
}

/* A small phone has a plain status bar and no home bar. */
@media (max-height: 700px) {
  [style*='safe-area-inset-top'] {
    padding-top: 20px !important;
  }

  [style*='safe-area-inset-bottom'] {
    padding-bottom: 0 !important;
  }
}
