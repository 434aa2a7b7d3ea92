/* The look's values; LOOK.md gives the reasons. index.html and the native projects repeat the ground. */
@font-face {
  font-family: 'Barlow Condensed';
  font-style: italic;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/barlow-condensed/files/barlow-condensed-latin-700-italic.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --ground: #f1f2ee;
  --panel: #ffffff;
  --pressed: #e2e5dc;
  --line: #d3d7cc;
  --ink: #111410;
  --muted: #565c53;
  --board: #111410;
  --lime: #ccf52b;
  --on-lime: #111410;
  /* Lime is too pale to read, or to chart, on a light ground. */
  --accent: #486400;
  --right: #0a6e38;
  --right-ground: #e1f5e7;
  --wrong: #b8231a;
  --wrong-ground: #fde9e6;
  --doubt: #7a5200;
  --doubt-ground: #fff2cf;
  --picture-plate: #eef1f3;

  --display: 'Barlow Condensed', sans-serif-condensed, sans-serif;
  --cut: polygon(0 0, 100% 0, 100% calc(100% - 14px), calc(100% - 14px) 100%, 0 100%);
  --column: 680px;
  --gutter: max(16px, (100vw - var(--column)) / 2, var(--ion-safe-area-left), var(--ion-safe-area-right));

  --ion-font-family: system-ui, -apple-system, Roboto, 'Segoe UI', sans-serif;
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-overlay-background-color: var(--panel);
  --ion-backdrop-opacity: 0.6;
  --ion-color-primary: var(--accent);
  --ion-color-primary-rgb: 120, 160, 0;
  --ion-color-primary-contrast: var(--panel);
  --ion-color-danger: var(--wrong);
  --ion-text-color-step-200: var(--ink);
  --ion-text-color-step-350: var(--muted);
  --ion-text-color-step-400: var(--muted);
  --ion-text-color-step-450: var(--muted);
  --ion-text-color-step-500: var(--muted);
  --ion-text-color-step-700: var(--muted);
  --ion-background-color-step-150: var(--pressed);
  --ion-background-color-step-200: var(--line);
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0b0d0b;
    --panel: #191c18;
    --pressed: #2b3028;
    --line: #373d33;
    --ink: #f1f4ec;
    --muted: #a7afa1;
    --board: #22271f;
    --accent: #ccf52b;
    --right: #6fe39b;
    --right-ground: #11301d;
    --wrong: #ff9488;
    --wrong-ground: #3a1714;
    --doubt: #ffcf5c;
    --doubt-ground: #33280c;
    --picture-plate: #dde1e4;
    --ion-text-color-rgb: 241, 244, 236;
    --ion-background-color-rgb: 25, 28, 24;
  }
}

/* A board is dark in both themes. */
.board {
  --panel: #2f352b;
  --pressed: #3d4438;
  --line: #485042;
  --ink: #f6f8f1;
  --muted: #bac2b3;
  --accent: var(--lime);
  --right: #6fe39b;
  --wrong: #ff9488;
}
