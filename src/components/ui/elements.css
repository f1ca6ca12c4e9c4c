/* React Native's defaults, for elements.web.js. With :where, any style that an element is given wins. */
:where(.box, .text) {
  position: relative;
  box-sizing: border-box;
  border: 0 solid black;
}

:where(.box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.box, .text) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

:where(.text) {
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.button) {
  margin: 0;
  padding: 0;
  background: none;
  touch-action: manipulation;
  user-select: none;
}

:where(.button:not(:disabled)) {
  cursor: pointer;
}

/* It lies under another screen, and would add to the cost of each frame there. */
.box[inert] {
  visibility: hidden;
}

.pan-area {
  flex-grow: 1;
  touch-action: pan-y;
  user-select: none;
}

/* The second half of a double tap that opens a dialog would select one of its words. */
[aria-modal='true'] {
  user-select: none;
}
