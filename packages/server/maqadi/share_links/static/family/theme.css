/* The app's fonts and colours. Maqadi Sans is a subset of the app's typeface; see fonts/OFL.txt. */
@font-face {
  font-family: 'Maqadi Sans';
  font-display: swap;
  src: url('fonts/MaqadiSans-Regular.woff2');
}

@font-face {
  font-family: 'Maqadi Sans';
  font-weight: bold;
  font-display: swap;
  src: url('fonts/MaqadiSans-Bold.woff2');
}

:root {
  --page: #fcfcfc;
  --surface: #f2f2f7;
  --card: #ffffff;
  --map: #f1f0ec;
  --text: #1c1c1c;
  --text-secondary: #6a6a70;
  --border: #e5e5e5;
  --shadow: #00000024;
  --accent: #0761e0;
  --accent-tint: #eaf2fe;
  --success: #14792a;
  --success-tint: #e8f5e9;
  --warning: #9a5b00;
  --warning-tint: #fff3e0;
  --accent-fill: #0761e0;
  --stale-fill: #6a6a70;
  --on-fill: #ffffff;
  --plate: #ffffff;
  --on-plate: #1c1c1c;
  --plate-frame: #1c1c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #1c1c1e;
    --surface: #2c2c2e;
    --card: #2c2c2e;
    --map: #24262b;
    --text: #ffffff;
    --text-secondary: #aeaeb2;
    --border: #3a3a3c;
    --shadow: #00000080;
    --accent: #6cb4ff;
    --accent-tint: #12304f;
    --success: #30d158;
    --success-tint: #1a3a1a;
    --warning: #ffd60a;
    --warning-tint: #3a2a10;
    --plate-frame: #8e8e93;
  }
}

[data-tone='neutral'] {
  --tone: var(--text-secondary);
  --tone-tint: var(--surface);
}

[data-tone='accent'] {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}

[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}

[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
