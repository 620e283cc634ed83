/*
 * On a phone, a covered screen keeps its layout. The web stack sets `display: none` instead, so
 * FlashList would measure each cell as 0 px tall, mount all of them and lose its scroll offset.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
