@import './tokens.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  /* A mouse drag stands for a touch, which selects no text. */
  user-select: none;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone mirrors the alignment of Text in a right-to-left layout. */
html[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}

html[dir='rtl'] :not(input, textarea)[style*='text-align: right'] {
  text-align: left !important;
}

/* native-stack hides a covered screen with `display: none`. FlashList then measures a height of
   zero, mounts every row and loses its scroll offset. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* bottom-tabs only stacks an inactive tab behind the active one, where it can still take focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
.has-insets > [style*='safe-area-inset-top'] {
  padding: 44px 0 20px !important;
}
