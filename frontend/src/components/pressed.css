[data-dims]:active {
  opacity: 0.6;
}
