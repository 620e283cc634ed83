/* A browser scrolls an `overflow: hidden` container to reveal a control, which displaces the sheet. */
[role='dialog'] > div {
  overflow: clip !important;
}
