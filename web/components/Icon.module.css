.icon {
  flex: none;
  fill: currentColor;
  vertical-align: middle;
}
