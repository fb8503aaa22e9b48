/* Drawn inside the control, where a rounded card cannot cut it off, and in two tones, to show on any ground. Fields draw their own. */
:is(a, button, div[tabindex="0"]):focus-visible {
  outline: none;
}

:is(a, button, div[tabindex="0"]):focus-visible::after {
  content: "";
  position: absolute;
  inset: 0;
  z-index: 1;
  border: 3px solid var(--ink);
  border-radius: 10px;
  box-shadow: inset 0 0 0 2px var(--page);
  pointer-events: none;
}
