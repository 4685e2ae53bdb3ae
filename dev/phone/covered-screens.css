/*
 * A phone keeps the layout of a covered screen. In a browser the navigator sets `display: none`, which
 * resets scroll positions and makes a virtualized list measure its rows as empty and render all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
