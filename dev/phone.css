/* Makes react-native-web's output look and behave as it does on an iPhone. */

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  height: 100%;
  overflow: hidden;
  background: light-dark(#fcfdfe, #101417);
}

@media (min-width: 800px) {
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow:
      0 0 0 8px #05090c,
      0 0 0 9px #55636e;
  }
}

/* A FlashList under `display: none` measures a height of zero and then mounts every row. */
.phone [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only moved behind the active one, where its controls would stay focusable. */
.phone [style*="z-index: -1"] > [aria-hidden="true"] {
  visibility: hidden;
}

/* On iOS a scroll view also scrolls sideways when its content is wider, as a magnified image is. */
.phone div:has(> div > [data-expoimage]:only-child) {
  overflow-x: auto;
}

.phone input:focus,
.phone textarea:focus {
  outline: none;
}

/* The iOS switch: 51 by 31 points, with a white thumb. */
.phone [style*="height: 20px"]:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}
.phone [style*="height: 20px"]:has(> input[role="switch"]) > div:first-child {
  height: 100%;
  border-radius: 16px !important;
}
.phone [style*="height: 20px"]:has(> input[role="switch"]) > div:nth-child(2) {
  top: 2px;
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
}
.phone [style*="height: 20px"]:has(> input[role="switch"]:checked) > div:nth-child(2) {
  left: 22px;
}

/* Simulates Dynamic Type. As on iOS, icons keep their size and the text of bars is capped. */
.large-text [dir="auto"]:not([aria-hidden], [dir="auto"] *, [role="tablist"] *),
.large-text .date-time-picker {
  zoom: 2;
}

.large-text [role="toolbar"] [dir="auto"] {
  zoom: 1.3 !important;
}
/* Paper caps its inputs and their labels at 1.5 times their size. */
.large-text div:has(> [data-testid="text-input-outlined"]) [dir="auto"] {
  font-size: 24px !important;
  line-height: 29px !important;
  zoom: 1 !important;
}
.large-text [aria-level] {
  zoom: 1 !important;
}

.date-time-picker {
  padding: 8px 6px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#f0f4f6, #262d32);
  color: light-dark(#14202a, #e5eaed);
  font: 14px Inter_400Regular;
}
.date-time-picker::-webkit-calendar-picker-indicator {
  margin-left: 0;
}

.barcode-camera {
  position: absolute;
  top: 16px;
  z-index: 1;
  display: flex;
  gap: 8px;
}
.pdf-view {
  flex: 1;
  border: 0;
}
