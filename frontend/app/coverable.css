.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  contain: strict;
}

.screen.covered {
  content-visibility: hidden;
}

@supports not (content-visibility: hidden) {
  .screen.covered {
    display: none;
  }
}
