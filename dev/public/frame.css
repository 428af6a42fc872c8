/* The page around the app. It shows before the app's theme has loaded, so it repeats its colours. */
:root {
  --desk: #f1f5f9;
  --card: #ffffff;
  --border: #dbe2ec;
  --bezel: #0f172a;
  --rim: #475569;
  --text: #0f172a;
  --second-text: #475569;
  --brand: #2563eb;
  --primary: #1d4ed8;
  --primary-tint: #e7f0fe;
  --success: #047857;
  --danger: #b91c1c;
  /* The app loads these faces. */
  --regular: Inter_400Regular, system-ui, sans-serif;
  --semibold: Inter_600SemiBold, system-ui, sans-serif;
  --bold: Inter_700Bold, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --desk: #080e1d;
    --card: #1e293b;
    --border: #334155;
    --bezel: #000000;
    --rim: #3b4a61;
    --text: #f1f5f9;
    --second-text: #cbd5e1;
    --primary: #93c5fd;
    --primary-tint: #1e3358;
    --success: #10b981;
    --danger: #f87171;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  position: relative;
  display: flex;
  isolation: isolate;
}

/* Stands in for a field's `selectionColor`. A browser's own is solid, and recolours the text under it. */
#root [role='document'] textarea::selection {
  color: currentColor;
  background: rgb(37 99 235 / 0.28);
}

.starting {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  color: #ffffff;
  background: var(--brand);
  font:
    14px system-ui,
    sans-serif;
}

/* dev/page/placePanel.ts switches at the same width. */
@media (min-width: 860px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(24px, 12vw - 80px, 80px);
    background: var(--desk);
  }

  /* Never scaled: gestures need true coordinates. */
  #root {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    overflow: visible;
  }

  /* Less round than the bezel, which so covers the pale fringe that clipping leaves. */
  #root > * {
    overflow: clip;
    border-radius: 18px;
  }

  #root::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: 26px;
    box-shadow:
      0 0 0 9px var(--bezel),
      0 0 0 11px var(--rim),
      0 28px 56px rgb(2 6 23 / 0.32);
    pointer-events: none;
  }
}

/* At the top and in the middle, since every screen keeps its controls away from there. */
.edge-tab {
  position: fixed;
  top: 0;
  left: calc(50% - 34px);
  width: 68px;
  padding: 0;
  border: 0;
  border-radius: 0 0 8px 8px;
  color: #ffffff;
  background: rgb(51 65 85 / 0.85);
  font: 10px/15px var(--semibold);
  letter-spacing: 0.2px;
  cursor: pointer;
}

.drawer dialog {
  box-sizing: border-box;
  width: 100%;
  max-width: 440px;
  max-height: calc(100% - 40px);
  margin: 0 auto auto;
  padding: 16px 12px;
  border: 0;
  border-radius: 0 0 24px 24px;
  background: var(--desk);
  box-shadow: 0 0 0 1px var(--border);

  &::backdrop {
    background: rgb(0 0 0 / 0.55);
  }
}

.drawer .close {
  position: absolute;
  top: 22px;
  right: 12px;
  display: grid;
  place-content: center;
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: none;
  stroke: var(--text);
  stroke-width: 2;
  stroke-linecap: round;
  cursor: pointer;
}

.drawer button:active {
  opacity: 0.7;
}

/* As on a phone, a covered screen keeps its size. A list of rows without height would render them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
