/* Appearance of the dev panel and the phone frame. */
:root {
  color-scheme: light dark;
  --card: light-dark(#ffffff, #232326);
  --surface: light-dark(#f2f2f7, #333337);
  --secondary: light-dark(#5d5d63, #aeaeb2);
  --accent: light-dark(#0761e0, #6cb4ff);
  --danger: light-dark(#c42116, #ff6961);
}

body {
  background: light-dark(#e4e7ee, #111113);
  color: light-dark(#1c1c1c, #ffffff);
  font: 14px/1.45 IBMPlexSansArabic-Regular;
}
h1,
h2,
p {
  margin: 0;
}
h1,
h2,
strong,
.primary {
  font-family: IBMPlexSansArabic-SemiBold;
  font-weight: normal;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 15px;
}

button {
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.96);
}
button:disabled {
  opacity: 0.5;
}
button.primary {
  background: #0761e0;
  color: #ffffff;
}
progress {
  width: 100%;
  accent-color: var(--accent);
}
.hint {
  color: var(--secondary);
  font-size: 12.5px;
}
.danger,
.error {
  color: var(--danger);
}
.error {
  max-height: 60px;
  overflow: auto;
  overflow-wrap: anywhere;
}

.panel {
  --height: clamp(600px, 100vh - 48px, 844px);
  display: flex;
  flex-wrap: wrap;
  gap: 36px;
  place-content: safe center;
  box-sizing: border-box;
  min-height: 100%;
  padding: 24px;
}
.column {
  display: flex;
  flex: 1 1 280px;
  flex-direction: column;
  gap: 12px;
  max-width: 350px;
  height: var(--height);
}
.brand,
.login,
.login button,
.field,
.message,
.actions {
  display: flex;
  align-items: center;
  gap: 10px;
}
.brand svg {
  width: 32px;
  padding: 8px;
  border-radius: 13px;
  background: #0761e0;
  fill: #ffffff;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
.card.scrollable {
  flex: 1;
  min-height: 60px;
  overflow-y: auto;
  scrollbar-width: thin;
}
.card h2:not(:first-child) {
  margin-top: 8px;
}

.field,
.message {
  justify-content: space-between;
}
.message code {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--surface);
  user-select: all;
}
.actions button {
  flex: 1;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: var(--surface);
}
.segments button {
  padding: 5px 10px;
  border-radius: 8px;
  background: none;
  color: var(--secondary);
  font-size: 13px;
  white-space: nowrap;
}
.segments [aria-pressed='true'] {
  background: var(--card);
  color: var(--accent);
  box-shadow: 0 1px 3px #00000024;
}

.login {
  gap: 0;
  margin: 0 -8px;
}
.login button {
  flex: 1;
  padding: 5px 8px;
  text-align: start;
}
.login strong {
  display: block;
}
.login a {
  padding: 8px 10px;
  color: var(--accent);
  text-decoration: none;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--accent);
}
.avatar.staff,
.avatar.driver {
  background: #22293a;
  color: #ffffff;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: var(--height);
  overflow: hidden;
  border-radius: 44px;
  background: var(--card);
  box-shadow:
    0 0 0 9px #0b0f19,
    0 0 0 11px #4a5061,
    0 24px 60px #0b0f1959;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.camera-cutout,
.home-bar {
  position: absolute;
  inset-inline: 0;
  margin: auto;
  border-radius: 16px;
  pointer-events: none;
}
.camera-cutout {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #0b0f19;
}
.home-bar {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #8e8e93;
}

/* Matches the small phone's safe area in phone.css. */
@media (max-height: 748px) {
  .phone {
    border-radius: 20px;
  }
  .camera-cutout,
  .home-bar {
    display: none;
  }
}

.system-banner {
  position: absolute;
  inset: 44px 10px auto;
  display: grid;
  border-radius: 18px;
  box-shadow: 0 8px 28px #0000004d;
  text-align: start;
  overflow-wrap: anywhere;
  transition: translate 0.25s;
  @starting-style {
    translate: 0 -120px;
  }
}
